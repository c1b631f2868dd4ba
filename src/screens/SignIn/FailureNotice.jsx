import Notice from '../../components/Notice.jsx';

/** A failed request of a signed-out user. */
const FailureNotice = ({ error, retry }) => (
  <Notice
    tone="danger"
    icon={error.isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
    message={
      error.isOffline
        ? 'The server could not be reached. Check your connection.'
        : error.message
    }
    action={{ label: 'Retry', onPress: retry }}
  />
);

export default FailureNotice;
