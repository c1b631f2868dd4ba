import { useAdapters } from '../../context/AdaptersContext.js';
import { useWorkspace } from '../../context/WorkspaceContext.jsx';
import { useSettings } from '../../hooks/useSettings.js';
import { createEstimateDelivery } from './estimateDelivery.js';

export function useEstimateDelivery() {
  const { settings, company } = useSettings();
  return createEstimateDelivery({
    workspace: useWorkspace(),
    adapters: useAdapters(),
    sender: { technicianName: settings.name, company },
  });
}
