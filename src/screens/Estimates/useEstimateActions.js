import { useNavigation } from '@react-navigation/native';
import { createInvalidInputError } from '@sightglass/domain/errors';
import { Keyboard } from 'react-native';
import { useConfirm } from '../../context/ConfirmContext.jsx';
import { useWorkspace } from '../../context/WorkspaceContext.jsx';
import { showToast } from '../../utils/toasts.js';
import { saveForm } from './editor/formStorage.js';
import { useEstimateDelivery } from './useEstimateDelivery.js';

const CONFIRMATIONS = {
  sent: {
    icon: 'send-outline',
    message:
      'A sent estimate can no longer be edited. You can duplicate it to make a new draft.',
  },
  accepted: {
    icon: 'check',
    message: 'The customer agreed to this estimate. This cannot be undone.',
  },
  declined: {
    icon: 'close',
    message: 'The customer turned this estimate down. This cannot be undone.',
  },
};

export function useEstimateActions(estimateId) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const delivery = useEstimateDelivery();
  const requestConfirmation = useConfirm();

  async function prepareEstimate() {
    Keyboard.dismiss();
    const formError = await saveForm(workspace, estimateId);
    const estimate = await delivery.prepareEstimate(estimateId);
    if (formError && estimate.status === 'draft') {
      throw createInvalidInputError(formError);
    }
    return estimate;
  }

  async function confirmStatus(prepared, status) {
    const isConfirmed = await requestConfirmation({
      title: `Mark ${prepared.number} as ${status}?`,
      confirmLabel: `Mark as ${status}`,
      cancelLabel: 'Not yet',
      ...CONFIRMATIONS[status],
    });
    if (isConfirmed) {
      const estimate = await delivery.saveOutcome(prepared, { status });
      showToast(`Estimate marked as ${status}`);
      if (status === 'sent') {
        await delivery.archivePdf(estimate);
      }
    }
  }

  return {
    async exportPdf() {
      const shared = await delivery.shareEstimate(await prepareEstimate());
      if (shared?.status === 'draft') {
        await confirmStatus(shared, 'sent');
      }
    },
    markEstimate: async status =>
      confirmStatus(await prepareEstimate(), status),
    openCustomerView: async () =>
      navigation.navigate('CustomerView', {
        estimate: await prepareEstimate(),
      }),
  };
}
