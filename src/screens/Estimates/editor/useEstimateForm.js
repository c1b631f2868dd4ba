import { mergeContent } from '@sightglass/domain/estimates/content';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useWorkspace } from '../../../context/WorkspaceContext.jsx';
import { useIsAppActive } from '../../../hooks/useIsAppActive.js';
import { useUserValue } from '../../../hooks/useUserValue.js';
import { showErrorToast } from '../../../utils/toasts.js';
import { buildForm, parseForm } from './draftForm.js';
import { editForm, getFormKey, saveForm } from './formStorage.js';

const SAVE_DELAY_MS = 1200;

/**
 * The editor's state. It is saved after a pause in typing, on entering the background and on unmounting.
 * `liveEstimate` is `estimate` with the unsaved edits; `editValues` takes the changed values or a function that returns them.
 */
export function useEstimateForm(estimate) {
  const { id } = estimate;
  const workspace = useWorkspace();
  const isAppActive = useIsAppActive();
  const [storedForm] = useUserValue(getFormKey(id));
  const form = useMemo(
    () => storedForm ?? buildForm(estimate),
    [storedForm, estimate],
  );
  const { content, ...errors } = useMemo(() => parseForm(form), [form]);
  const estimateRef = useRef(estimate);

  const saveEdits = useCallback(
    options => saveForm(workspace, id, options).catch(showErrorToast),
    [workspace, id],
  );

  useEffect(() => {
    estimateRef.current = estimate;
    const timer = setTimeout(() => saveEdits(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [saveEdits, form.values, estimate]);

  useEffect(() => {
    saveEdits();
  }, [saveEdits, isAppActive]);

  useEffect(
    () => () => {
      saveEdits({ isClosing: true });
    },
    [saveEdits],
  );

  const editValues = useCallback(
    changes =>
      editForm(workspace, estimateRef.current, values =>
        typeof changes === 'function' ? changes(values) : changes,
      ).catch(showErrorToast),
    [workspace],
  );

  return {
    values: form.values,
    liveEstimate: mergeContent(estimate, content),
    editValues,
    ...errors,
  };
}
