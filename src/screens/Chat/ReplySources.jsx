import { View } from 'react-native';
import tw from 'twrnc';
import Chip from '../../components/Chip.jsx';
import CitationChip from '../../components/CitationChip.jsx';

/** A reply's citation chips, or "Not manual-grounded" when it has none. */
const ReplySources = ({
  message: { citations },
  openCitation,
  onOpenCitation,
}) =>
  citations.length === 0 ? (
    <Chip
      label="Not manual-grounded"
      tone="warning"
      icon="book-alert-outline"
    />
  ) : (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {citations.map((citation, index) => (
        <CitationChip
          key={index}
          citation={citation}
          number={index + 1}
          isSelected={citation === openCitation}
          onPress={onOpenCitation}
        />
      ))}
    </View>
  );

export default ReplySources;
