import { useNavigation } from '@react-navigation/native';
import EmptyState from './EmptyState.jsx';

/** Replaces a screen's content when its record no longer exists. */
const DeletedState = ({ title }) => (
  <EmptyState
    icon="trash-can-outline"
    title={title}
    action={{ label: 'Back to job', onPress: useNavigation().goBack }}
  />
);

export default DeletedState;
