import { View } from 'react-native';
import tw from 'twrnc';
import CitationChip from '../../components/CitationChip.jsx';

const FindingCitations = ({ citations }) =>
  citations.length > 0 ? (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {citations.map((citation, index) => (
        <CitationChip key={index} citation={citation} />
      ))}
    </View>
  ) : null;

export default FindingCitations;
