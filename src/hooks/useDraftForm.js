import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useUserValue } from './useUserValue.js';

const pickEntries = (values, isPicked) =>
  Object.fromEntries(
    Object.entries(values).filter(([field]) => isPicked(field)),
  );

/**
 * A react-hook-form whose unsaved text is kept as a draft under `draftKey`.
 *
 * `submit(save)` returns a press handler that validates, calls `save(values, changedValues)` and clears the draft.
 * `changedValues` holds only the fields that the user edited, which is what a patch must carry.
 */
export function useDraftForm(draftKey, schema, record) {
  const [draft, setDraft] = useUserValue(`draft:${draftKey}`);
  const [initialValues] = useState(() =>
    Object.fromEntries(
      Object.keys(schema.shape).map(field => [field, record?.[field] ?? '']),
    ),
  );
  const [isDraftRestored, setIsDraftRestored] = useState(draft !== null);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...initialValues, ...draft },
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const edits = pickEntries(
            values,
            field => values[field] !== initialValues[field],
          );
          setDraft(Object.keys(edits).length > 0 ? edits : null);
        },
      }),
    [subscribe, initialValues, setDraft],
  );

  return {
    ...form,
    isDraftRestored,
    discardDraft() {
      form.reset(initialValues);
      setIsDraftRestored(false);
      setDraft(null);
    },
    submit: save => async () => {
      let isSaved = false;
      await form.handleSubmit(async values => {
        await save(
          values,
          pickEntries(
            values,
            field => form.getValues(field) !== initialValues[field],
          ),
        );
        isSaved = true;
      })();
      if (isSaved) {
        await setDraft(null);
      }
    },
  };
}
