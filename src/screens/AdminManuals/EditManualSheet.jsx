import { manualFormSchema } from '@sightglass/domain/manuals/manualSchemas';
import Button from '../../components/Button.jsx';
import Sheet from '../../components/Sheet.jsx';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useServerChange } from '../../hooks/useServerResource.js';
import { getManualUrl } from '../../services/manuals/manualFiles.js';
import ManualFields from './ManualFields.jsx';

const EditManualSheet = ({ manual, onClose }) => {
  const sendChange = useServerChange();
  const form = useDraftForm(`manual:${manual.id}`, manualFormSchema, {
    ...manual,
    modelPatterns: manual.modelPatterns.join(', '),
  });
  const saveManual = async (values, changedValues) => {
    await sendChange('patch', getManualUrl(manual.id), changedValues);
    onClose();
  };
  return (
    <Sheet
      title="Edit manual"
      onClose={onClose}
      footer={
        <Button
          label="Save manual"
          icon="check"
          onPress={form.submit(saveManual)}
        />
      }
    >
      <ManualFields form={form} />
    </Sheet>
  );
};

export default EditManualSheet;
