import { useNavigation } from '@react-navigation/native';
import Notice from '../../components/Notice.jsx';
import { useWorkspace } from '../../context/WorkspaceContext.jsx';
import { useRecord } from '../../hooks/useRecords.js';
import { reservePlanId } from '../../services/repairRequests.js';

/** Shown when the unit's manual or the finding differs from the one that `plan` was generated from. */
const OutdatedPlanNotice = ({ plan, unit }) => {
  const { jobId, findingId } = plan;
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { record: finding } = useRecord('findings', findingId);
  const hasOtherManual = unit && unit.manualId !== plan.manualId;
  const hasOtherFinding =
    finding &&
    (finding.summary !== plan.title ||
      finding.probableCause !== plan.probableCause);

  const makeNewPlan = async () =>
    navigation.replace('RepairPlan', {
      jobId,
      findingId,
      planId: await reservePlanId(workspace, findingId),
    });

  return !plan.isRestored && (hasOtherManual || hasOtherFinding) ? (
    <Notice
      message={`The ${hasOtherManual ? "unit's manual" : 'finding'} has changed since this plan was made.`}
      action={finding && { label: 'Make new plan', onPress: makeNewPlan }}
    />
  ) : null;
};

export default OutdatedPlanNotice;
