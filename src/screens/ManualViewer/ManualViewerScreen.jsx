import Screen from '../../components/Screen.jsx';
import ManualReader from './ManualReader.jsx';
import { useManualReader } from './useManualReader.js';

const ManualViewerScreen = ({ route }) => {
  const reader = useManualReader(route.params);
  return (
    <Screen title={reader.title}>
      <ManualReader reader={reader} />
    </Screen>
  );
};

export default ManualViewerScreen;
