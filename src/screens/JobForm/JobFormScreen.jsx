import LoadingState from '../../components/LoadingState.jsx';
import Screen from '../../components/Screen.jsx';
import { useRecord } from '../../hooks/useRecords.js';
import JobForm from './JobForm.jsx';

/** Route parameters: `jobId` edits that job; `sourceJobId` starts a new job at the same site. */
const JobFormScreen = ({ route }) => {
  const { jobId, sourceJobId } = route.params ?? {};
  const { record, isLoading } = useRecord('jobs', jobId ?? sourceJobId);
  return (
    <Screen title={jobId ? 'Edit job' : 'New job'}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <JobForm
          jobId={jobId}
          sourceJobId={sourceJobId}
          initialValues={jobId ? record : { ...record, notes: null }}
        />
      )}
    </Screen>
  );
};

export default JobFormScreen;
