import { ActivityIndicator, ScrollView, View } from 'react-native';
import tw from 'twrnc';
import AppText from '../../components/AppText.jsx';
import Chip from '../../components/Chip.jsx';
import { useTheme } from '../../context/ThemeContext.jsx';
import { useManualPane } from './ManualPaneContext.js';
import ReplyCard from './ReplyCard.jsx';

function describeStage({ stage, passages }, hasPhotos) {
  if (stage === 'sending') {
    return hasPhotos ? 'Uploading photos…' : 'Sending…';
  }
  if (stage === 'searching') {
    return hasPhotos ? 'Reading the photos…' : 'Looking it up…';
  }
  return passages.length > 0 ? 'Writing from these pages…' : 'Writing…';
}

/** The retrieved pages open while the reply is still being written. */
const StreamingReply = ({ request, question }) => {
  const { colors } = useTheme();
  const { showCitation } = useManualPane();
  return (
    <ReplyCard testID="streaming-reply" reply={request} aria-live="polite">
      <View style={tw`flex-row items-center gap-2`}>
        <ActivityIndicator aria-hidden color={colors.link} />
        <AppText variant="caption" color="muted">
          {describeStage(request, question.photoIds.length > 0)}
        </AppText>
      </View>
      {request.passages.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={tw`gap-2`}
        >
          {request.passages.map(passage => (
            <Chip
              key={passage.page}
              label={`Page ${passage.page}`}
              icon="file-document-outline"
              onPress={() => showCitation(passage)}
            />
          ))}
        </ScrollView>
      )}
    </ReplyCard>
  );
};

export default StreamingReply;
