import { View } from 'react-native';
import tw from 'twrnc';
import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import Icon from '../../components/Icon.jsx';
import { useAdapters } from '../../context/AdaptersContext.js';
import { GRADIENTS } from '../../utils/themeStyles.js';
import { useManualPane } from './ManualPaneContext.js';
import MarkdownText from './MarkdownText.jsx';
import ReplySources from './ReplySources.jsx';

/** A stored or a streaming reply. The "Not manual-grounded" label precedes the text, so that it is read first. */
const ReplyCard = ({ reply, children, ...props }) => {
  const { Gradient } = useAdapters();
  const { openCitation, showCitation } = useManualPane();
  const { text, grounded, photoDescription } = reply;
  const photoSummary = [
    photoDescription?.observation,
    photoDescription?.readings,
  ]
    .filter(Boolean)
    .join(' Reads: ');
  return (
    <Card style={tw`rounded-tl-md`} {...props}>
      <View style={tw`flex-row flex-wrap items-center gap-2`}>
        <Gradient
          colors={GRADIENTS.assistant}
          isDiagonal
          style={tw`w-7 h-7 rounded-full items-center justify-center`}
        >
          <Icon name="creation" size={16} color="white" />
        </Gradient>
        <AppText variant="label" color="muted" style={tw`grow`}>
          Assistant
        </AppText>
        {grounded === false && <ReplySources message={reply} />}
      </View>
      {photoSummary ? (
        <AppText variant="caption" color="muted">
          In the picture: {photoSummary}
        </AppText>
      ) : null}
      {text ? <MarkdownText text={text} selectable /> : null}
      {grounded && (
        <ReplySources
          message={reply}
          openCitation={openCitation}
          onOpenCitation={showCitation}
        />
      )}
      {children}
    </Card>
  );
};

export default ReplyCard;
