import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/**
 * A react-hook-form that stays mounted while `values` change on another tablet: unedited fields follow them.
 * `submitChanges` validates, then calls `saveChanges` with only the edited fields.
 */
export function useSyncedForm(schema, values, saveChanges) {
  const { control, formState, handleSubmit, getValues, setValue, reset } =
    useForm({
      resolver: zodResolver(schema),
      values,
      resetOptions: { keepDirtyValues: true },
    });
  const editedFields = Object.keys(values).filter(
    field => formState.dirtyFields[field],
  );
  const resetValues = nextValues =>
    reset(nextValues, { keepDirtyValues: false });
  return {
    control,
    hasChanges: editedFields.length > 0,
    discardChanges: () => resetValues(values),
    submitChanges: handleSubmit(async parsedValues => {
      const submittedValues = getValues();
      await saveChanges(
        Object.fromEntries(
          editedFields.map(field => [field, parsedValues[field]]),
        ),
      );
      const latestValues = getValues();
      resetValues(submittedValues);
      // Text typed while the save was in flight stays as an unsaved edit.
      for (const [field, value] of Object.entries(latestValues)) {
        setValue(field, value, { shouldDirty: true });
      }
    }),
  };
}
