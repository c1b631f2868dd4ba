import { useEffect, useEffectEvent } from 'react';
import { ActivityIndicator } from 'react-native';
import tw from 'twrnc';
import EmptyState from '../../components/EmptyState.jsx';
import { useTheme } from '../../context/ThemeContext.jsx';
import { useWorkspace } from '../../context/WorkspaceContext.jsx';
import { useAiRequest } from '../../hooks/useAiRequest.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { NEEDS_CONNECTION_MESSAGE } from '../../services/apiError.js';
import { requestPlan } from '../../services/repairRequests.js';

/** Requests the plan when shown and after reconnecting. The request continues when the technician leaves the screen. */
const PlanGeneration = ({ jobId, findingId, planId }) => {
  const { colors } = useTheme();
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const { errorMessage, runRequest } = useAiRequest();

  const generatePlan = () => {
    runRequest(() => requestPlan(workspace, { jobId, findingId, planId }));
  };
  const handleOnline = useEffectEvent(generatePlan);
  useEffect(() => {
    if (isOnline) {
      handleOnline();
    }
  }, [isOnline]);

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={NEEDS_CONNECTION_MESSAGE}
        hint="The finding is saved. Wait here for a signal, or make the plan later from the Findings tab."
      />
    );
  }
  if (errorMessage) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={errorMessage}
        action={{ label: 'Try again', icon: 'refresh', onPress: generatePlan }}
      />
    );
  }
  return (
    <EmptyState
      icon="format-list-checks"
      title="Making the repair plan…"
      hint="You can go back. It will be in the Repair plans tab when it is ready."
    >
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={colors.primary}
        style={tw`mt-3`}
      />
    </EmptyState>
  );
};

export default PlanGeneration;
