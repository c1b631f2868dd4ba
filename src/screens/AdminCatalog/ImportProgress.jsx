import { View } from 'react-native';
import tw from 'twrnc';
import AppText from '../../components/AppText.jsx';
import ProgressBar from '../../components/ProgressBar.jsx';

/** Shows an upload's `progress`, then `processingLabel` while the server works. Renders nothing without an upload. */
const ImportProgress = ({ progress, processingLabel }) =>
  progress === null ? null : (
    <View style={tw`gap-2`}>
      <AppText variant="label">
        {progress < 1 ? 'Uploading…' : processingLabel}
      </AppText>
      <ProgressBar label="Upload" fraction={progress} />
    </View>
  );

export default ImportProgress;
