import { useConfirm } from '../context/ConfirmContext.jsx';
import { showToast } from '../utils/toasts.js';
import { useRecordWrites } from './useRecords.js';

/** Returns a function that asks with the ConfirmDialog props `dialog`, deletes the record `id` and resolves whether it did. */
export function useRecordDeletion(collection, { successMessage, ...dialog }) {
  const requestConfirmation = useConfirm();
  const { deleteRecord } = useRecordWrites();
  return async id => {
    const isConfirmed = await requestConfirmation({
      confirmLabel: 'Delete',
      isDestructive: true,
      ...dialog,
    });
    if (isConfirmed) {
      await deleteRecord(collection, id);
      showToast(successMessage);
    }
    return isConfirmed;
  };
}
