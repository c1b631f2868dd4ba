import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button.jsx';
import { useReplyFinding } from './useReplyFinding.js';

const SaveFindingButton = ({
  message: { id: messageId, jobId },
  ...buttonProps
}) => {
  const navigation = useNavigation();
  const finding = useReplyFinding(jobId, messageId);
  return (
    <Button
      label={finding ? 'Edit finding' : 'Save as finding'}
      icon={finding ? 'clipboard-check' : 'clipboard-plus-outline'}
      variant="secondary"
      onPress={() =>
        navigation.navigate(
          'Finding',
          finding ? { findingId: finding.id } : { jobId, messageId },
        )
      }
      {...buttonProps}
    />
  );
};

export default SaveFindingButton;
