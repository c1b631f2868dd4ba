import { useEffect } from 'react';
import DeletedState from '../../components/DeletedState.jsx';
import LoadingState from '../../components/LoadingState.jsx';
import Screen from '../../components/Screen.jsx';
import { useWorkspace } from '../../context/WorkspaceContext.jsx';
import { useRecordDeletion } from '../../hooks/useRecordDeletion.js';
import { useRecord } from '../../hooks/useRecords.js';
import { releasePlanId } from '../../services/repairRequests.js';
import PlanContent from './PlanContent.jsx';
import PlanGeneration from './PlanGeneration.jsx';

/** Route parameters: `planId`, with `jobId` and `findingId` while that plan is still to be generated. */
const RepairPlanScreen = ({ route, navigation }) => {
  const { planId, findingId } = route.params;
  const workspace = useWorkspace();
  const { record: plan, isLoading } = useRecord('plans', planId);
  const requestDeletion = useRecordDeletion('plans', {
    title: 'Delete this repair plan?',
    message: 'Its progress is deleted with it. The finding is kept.',
    successMessage: 'Repair plan deleted',
  });

  // Without `findingId`, a later deletion of the plan starts no new request.
  useEffect(() => {
    if (plan && findingId) {
      navigation.setParams({ findingId: undefined });
    }
  }, [navigation, plan, findingId]);

  const deletePlan = async () => {
    if (await requestDeletion(planId)) {
      navigation.goBack();
      await releasePlanId(workspace, plan.findingId);
    }
  };

  function renderContent() {
    if (plan) {
      return <PlanContent plan={plan} />;
    }
    if (isLoading) {
      return <LoadingState />;
    }
    return findingId ? (
      <PlanGeneration {...route.params} />
    ) : (
      <DeletedState title="This repair plan was deleted" />
    );
  }

  return (
    <Screen
      title="Repair plan"
      actions={
        plan && [
          {
            icon: 'trash-can-outline',
            label: 'Delete repair plan',
            onPress: deletePlan,
          },
        ]
      }
    >
      {renderContent()}
    </Screen>
  );
};

export default RepairPlanScreen;
