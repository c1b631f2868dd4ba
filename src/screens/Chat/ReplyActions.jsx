import { View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../../context/ThemeContext.jsx';
import SaveFindingButton from '../Findings/SaveFindingButton.jsx';
import IdentifyPartButton from '../Parts/IdentifyPartButton.jsx';
import MakePlanButton from '../RepairPlans/MakePlanButton.jsx';

const BUTTON_PROPS = { variant: 'text', style: tw`px-2` };

const ReplyActions = ({ message }) => (
  <View
    style={[
      tw`flex-row flex-wrap gap-x-2 -mx-4 -mb-4 px-2 py-1 border-t`,
      useTheme().styles.border,
    ]}
  >
    <SaveFindingButton message={message} {...BUTTON_PROPS} />
    <MakePlanButton message={message} {...BUTTON_PROPS} />
    <IdentifyPartButton
      jobId={message.jobId}
      equipmentId={message.equipmentId}
      {...BUTTON_PROPS}
    />
  </View>
);

export default ReplyActions;
