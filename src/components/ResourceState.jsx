import { NEEDS_CONNECTION_MESSAGE } from '../services/apiError.js';
import EmptyState from './EmptyState.jsx';
import LoadingState from './LoadingState.jsx';

/** Renders `children(data)` for a `useServerResource` result, or its loading, offline or error state. */
const ResourceState = ({
  resource: { data, error, isLoading, refetch },
  children,
}) => {
  if (data !== undefined) {
    return children(data);
  }
  if (isLoading || !error) {
    return <LoadingState />;
  }
  const action = { label: 'Retry', icon: 'refresh', onPress: refetch };
  return error.isOffline ? (
    <EmptyState
      icon="cloud-off-outline"
      title={NEEDS_CONNECTION_MESSAGE}
      hint="This loads by itself when you are back online."
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      title="This could not be loaded"
      hint={error.message}
      action={action}
    />
  );
};

export default ResourceState;
