import { useNavigation } from '@react-navigation/native';
import { draftFinding } from '@sightglass/domain/findingDraft';
import Button from '../../components/Button.jsx';
import { useWorkspace } from '../../context/WorkspaceContext.jsx';
import { useRecords, useRecordWrites } from '../../hooks/useRecords.js';
import { reservePlanId } from '../../services/repairRequests.js';
import { useReplyFinding } from '../Findings/useReplyFinding.js';

/** Makes or opens the plan for `finding`. Given a reply as `message`, it first saves that as a finding. */
const MakePlanButton = ({ message, finding, ...buttonProps }) => {
  const { jobId } = finding ?? message;
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { createRecord } = useRecordWrites();
  const replyFinding = useReplyFinding(jobId, message?.id);
  const savedFinding = finding ?? replyFinding;
  const plan = useRecords('plans', jobId, { isNewestFirst: true }).records.find(
    ({ findingId }) => findingId === savedFinding?.id,
  );

  const saveReplyAsFinding = async () => {
    const question = await workspace.reader.find('messages', message.replyToId);
    return createRecord('findings', {
      jobId,
      messageId: message.id,
      equipmentId: message.equipmentId,
      ...draftFinding(message, question?.text),
    });
  };

  const makePlan = async () => {
    const { id: findingId } = savedFinding ?? (await saveReplyAsFinding());
    const planId = await reservePlanId(workspace, findingId);
    navigation.navigate('RepairPlan', { planId, jobId, findingId });
  };

  return (
    <Button
      label={plan ? 'Open repair plan' : 'Make repair plan'}
      icon="format-list-checks"
      variant="secondary"
      onPress={
        plan
          ? () => navigation.navigate('RepairPlan', { planId: plan.id })
          : makePlan
      }
      {...buttonProps}
    />
  );
};

export default MakePlanButton;
