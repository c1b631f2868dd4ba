import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext.jsx';
import { useManualDownload } from '../../hooks/useManualDownload.js';
import { getManualDownloader } from '../../sync/manualDownloads.js';
import { showErrorToast } from '../../utils/toasts.js';
import ManualRow from './ManualRow.jsx';

const MatchedManual = ({ manualId, title = 'Service manual', isChosen }) => {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { isDownloaded, isRemoved } = useManualDownload(manualId);

  useEffect(() => {
    if (isRemoved) {
      getManualDownloader(workspace)
        .resumeManual(manualId)
        .catch(showErrorToast);
    }
  }, [workspace, manualId, isRemoved]);

  const origin = isChosen ? 'Chosen' : 'Matched';
  return (
    <ManualRow
      tone="success"
      title={title}
      caption={isDownloaded ? `${origin} · On this tablet` : `${origin} manual`}
      onPress={() => navigation.navigate('ManualViewer', { manualId })}
    />
  );
};

export default MatchedManual;
