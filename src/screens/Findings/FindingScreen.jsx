import { draftFinding } from '@sightglass/domain/findingDraft';
import { attachReply, findingType } from '@sightglass/domain/records/findings';
import DeletedState from '../../components/DeletedState.jsx';
import LoadingState from '../../components/LoadingState.jsx';
import Screen from '../../components/Screen.jsx';
import { useRecord } from '../../hooks/useRecords.js';
import FindingForm from './FindingForm.jsx';

/** Route parameters: `findingId` edits a finding. A new one takes `jobId`, and `messageId` or `equipmentId`. */
const FindingScreen = ({ route }) => {
  const { findingId, ...references } = route.params;
  const stored = useRecord('findings', findingId);
  const reply = useRecord(
    'messages',
    references.messageId ?? stored.record?.messageId,
  );
  const question = useRecord(
    'messages',
    references.messageId && reply.record?.replyToId,
  );

  const buildNewFinding = () =>
    findingType.buildRecord({
      ...references,
      ...(reply.record
        ? draftFinding(reply.record, question.record?.text)
        : { confidence: 'medium' }),
    });

  function renderContent() {
    if (stored.isLoading || reply.isLoading || question.isLoading) {
      return <LoadingState />;
    }
    if (findingId && !stored.record) {
      return <DeletedState title="This finding was deleted" />;
    }
    return (
      <FindingForm
        finding={attachReply(stored.record ?? buildNewFinding(), reply.record)}
      />
    );
  }

  return (
    <Screen title={findingId ? 'Edit finding' : 'New finding'}>
      {renderContent()}
    </Screen>
  );
};

export default FindingScreen;
