import { useNavigation } from '@react-navigation/native';
import { useWorkspace } from '../../context/WorkspaceContext.jsx';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useUnsentCounts } from '../../hooks/useUnsentCounts.js';
import { showJob } from '../../navigation/showJob.js';
import { useListUnsentWritesQuery } from '../../store/localApi.js';
import { formatCount } from '../../utils/formatting.js';
import AppText from '../AppText.jsx';
import Card from '../Card.jsx';
import EmptyState from '../EmptyState.jsx';
import Notice from '../Notice.jsx';
import Sheet from '../Sheet.jsx';
import UnsentJobCard from './UnsentJobCard.jsx';

const UnsentWritesSheet = ({ onClose }) => {
  const navigation = useNavigation();
  const { syncEngine } = useWorkspace();
  const isOnline = useIsOnline();
  const waitingReason = isOnline
    ? 'Waiting to be sent'
    : 'Waiting for a connection';
  const { pendingCount, settingsCount } = useUnsentCounts();
  const { data: groups } = useListUnsentWritesQuery();
  const unlistedCount = groups
    ? pendingCount -
      settingsCount -
      groups.flatMap(group => group.writes).length
    : 0;
  const showRestoredJob = jobId => {
    onClose();
    showJob(navigation, jobId);
  };
  return (
    <Sheet title="Pending changes" onClose={onClose}>
      {!isOnline && (
        <Notice
          icon="cloud-off-outline"
          message="The server cannot be reached. Keep working: everything is saved on this tablet and is sent when you reconnect."
          action={{ label: 'Reconnect', onPress: syncEngine.syncOnce }}
        />
      )}
      {groups?.map(group => (
        <UnsentJobCard
          key={group.jobId}
          group={group}
          waitingReason={waitingReason}
          onRestored={showRestoredJob}
        />
      ))}
      {settingsCount > 0 && (
        <Card title="Settings">
          <AppText color="muted">
            {formatCount(settingsCount, 'change')} · {waitingReason}
          </AppText>
        </Card>
      )}
      {pendingCount === 0 && (
        <EmptyState
          icon="cloud-check-outline"
          title="Nothing is waiting"
          hint="The server has all of your work."
        />
      )}
      {unlistedCount > 0 && (
        <AppText color="muted">
          and {formatCount(unlistedCount, 'more change')}
        </AppText>
      )}
    </Sheet>
  );
};

export default UnsentWritesSheet;
