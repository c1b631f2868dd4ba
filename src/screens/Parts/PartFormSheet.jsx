import { formatAmountInput } from '@sightglass/domain/amounts';
import { partFormSchema } from '@sightglass/domain/records/parts';
import Button from '../../components/Button.jsx';
import DraftNotice from '../../components/DraftNotice.jsx';
import FieldRow from '../../components/FieldRow.jsx';
import FormField from '../../components/FormField.jsx';
import Sheet from '../../components/Sheet.jsx';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useRecordWrites } from '../../hooks/useRecords.js';
import { useSettings } from '../../hooks/useSettings.js';

/** Edits `part`, or creates a part with the fields of `origin`. */
const PartFormSheet = ({ part, origin, isPriceFocused = false, onClose }) => {
  const { createRecord, patchRecord } = useRecordWrites();
  const { currency } = useSettings().settings;
  const form = useDraftForm(
    part ? `part:${part.id}` : `newPart:${origin.jobId}`,
    partFormSchema,
    part && {
      ...part,
      price: part.price === null ? '' : formatAmountInput(part.price, 2),
    },
  );
  const { control } = form;

  const savePart = async (values, changedValues) => {
    if (!part) {
      await createRecord('parts', { ...origin, ...values });
    } else if (Object.keys(changedValues).length > 0) {
      await patchRecord('parts', part.id, changedValues);
    }
    onClose();
  };

  return (
    <Sheet
      title={part ? 'Edit part' : 'Add part'}
      onClose={onClose}
      footer={
        <Button
          label="Save part"
          icon="check"
          onPress={form.submit(savePart)}
        />
      }
    >
      <DraftNotice form={form} />
      <FormField
        control={control}
        name="name"
        label="Part name"
        isRequired
        autoFocus={!part}
      />
      <FieldRow>
        <FormField
          control={control}
          name="mpn"
          label="Part number"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormField
          control={control}
          name="manufacturer"
          label="Manufacturer"
          autoCapitalize="words"
        />
      </FieldRow>
      <FormField
        control={control}
        name="price"
        label="Your cost"
        hint={`Each, in ${currency}, before markup. Leave it empty to use the catalog price.`}
        inputMode="decimal"
        autoFocus={isPriceFocused}
      />
    </Sheet>
  );
};

export default PartFormSheet;
