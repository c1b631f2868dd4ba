import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button.jsx';

/** Opens Live camera, which explains a denied camera or a missing connection. */
const LiveButton = ({ jobId, equipmentId, ...props }) => {
  const navigation = useNavigation();
  return (
    <Button
      icon="video-outline"
      label="Live"
      variant="secondary"
      onPress={() => navigation.navigate('Live', { jobId, equipmentId })}
      {...props}
    />
  );
};

export default LiveButton;
