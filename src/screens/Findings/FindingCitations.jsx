import { View } from 'react-native';
import tw from 'twrnc';
import CitationChip from '../../components/CitationChip.jsx';
import { useLayout } from '../../hooks/useLayout.js';

const FindingCitations = ({ citations }) => {
  const { isCompact } = useLayout();
  return citations.length > 0 ? (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {citations.map((citation, index) => (
        <CitationChip key={index} citation={citation} isCompact={isCompact} />
      ))}
    </View>
  ) : null;
};

export default FindingCitations;
