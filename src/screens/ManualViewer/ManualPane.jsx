import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../../context/ThemeContext.jsx';
import ManualReader from './ManualReader.jsx';
import TitleRow from './TitleRow.jsx';
import { useManualReader } from './useManualReader.js';

/** Manual viewer beside the chat. Its other props are those of `useManualReader`; a new `key` applies them again. */
const ManualPane = ({ onClose, ...target }) => {
  const navigation = useNavigation();
  const { styles } = useTheme();
  const reader = useManualReader(target);
  const { manualId, page, citation, highlight } = reader;
  const openFullScreen = () =>
    navigation.navigate('ManualViewer', {
      manualId,
      page,
      citation,
      passage: highlight === citation ? undefined : highlight,
    });
  return (
    <View role="region" aria-label="Manual viewer" style={tw`flex-1`}>
      <TitleRow
        title={reader.title}
        style={styles.surface}
        actions={[
          {
            icon: 'arrow-expand',
            label: 'Open full screen',
            size: 22,
            onPress: openFullScreen,
          },
          { icon: 'close', label: 'Close manual', onPress: onClose },
        ]}
      />
      <ManualReader reader={reader} />
    </View>
  );
};

export default ManualPane;
