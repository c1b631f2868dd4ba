import { manualRequestSchema } from '@sightglass/domain/manuals/manualSchemas';
import tw from 'twrnc';
import { useWorkspace } from '../../context/WorkspaceContext.jsx';
import {
  getRequestKey,
  MANUAL_REQUESTS_KEY,
  queueManualRequest,
} from '../../services/manuals/manualRequests.js';
import { useReadStoredValueQuery } from '../../store/localApi.js';
import { showToast } from '../../utils/toasts.js';
import Button from '../Button.jsx';
import Chip from '../Chip.jsx';

const RequestManualButton = ({ unit }) => {
  const workspace = useWorkspace();
  const request =
    useReadStoredValueQuery(MANUAL_REQUESTS_KEY).data?.[getRequestKey(unit)];

  if (request) {
    return request.isSent ? (
      <Chip
        label="Manual requested"
        icon="check"
        tone="success"
        style={tw`self-center`}
      />
    ) : (
      <Chip
        label="Request pending"
        icon="cloud-upload-outline"
        style={tw`self-center`}
      />
    );
  }
  return (
    <Button
      label="Request this manual"
      icon="book-plus-outline"
      variant="secondary"
      style={tw`grow`}
      onPress={() =>
        manualRequestSchema.safeParse(unit).success
          ? queueManualRequest(workspace, unit)
          : showToast('Add the unit’s manufacturer first.', 'info')
      }
    />
  );
};

export default RequestManualButton;
