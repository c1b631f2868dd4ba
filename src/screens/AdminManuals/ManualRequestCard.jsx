import { formatEquipmentName } from '@sightglass/domain/records/equipment';
import Button from '../../components/Button.jsx';
import ListCard from '../../components/ListCard.jsx';
import { useConfirm } from '../../context/ConfirmContext.jsx';
import { useServerChange } from '../../hooks/useServerResource.js';
import { formatCount, formatDay } from '../../utils/formatting.js';

const ManualRequestCard = ({ request, onUpload }) => {
  const sendChange = useServerChange();
  const requestConfirmation = useConfirm();
  const name = formatEquipmentName(request);

  const dismissRequest = async () => {
    if (
      await requestConfirmation({
        title: 'Dismiss this request?',
        message: `${name} will be removed from the requested manuals.`,
        confirmLabel: 'Dismiss request',
        isDestructive: true,
      })
    ) {
      await sendChange('delete', `/manual-requests/${request.id}`);
    }
  };

  return (
    <ListCard
      icon="book-plus-outline"
      tone="orange"
      title={name}
      subtitle={`Requested by ${formatCount(request.requestCount, 'person', 'people')}`}
      trailingText={formatDay(request.createdAt)}
      actions={
        <>
          <Button label="Dismiss" variant="text" onPress={dismissRequest} />
          <Button
            label="Upload its manual"
            icon="upload"
            variant="secondary"
            onPress={onUpload}
          />
        </>
      }
    />
  );
};

export default ManualRequestCard;
