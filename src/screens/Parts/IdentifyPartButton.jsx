import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button.jsx';
import { usePermission } from '../../hooks/usePermission.js';
import { usePhotoCapture } from '../../hooks/usePhotoCapture.js';

/** Takes a photo of a part and opens Part identification with it. */
const IdentifyPartButton = ({ jobId, equipmentId, ...buttonProps }) => {
  const navigation = useNavigation();
  const capturePhoto = usePhotoCapture();
  const { status } = usePermission('camera');

  const photographPart = async () => {
    const photo = await capturePhoto({ jobId, equipmentId, kind: 'part' });
    if (photo) {
      navigation.navigate('PartIdentification', {
        jobId,
        equipmentId,
        photoId: photo.id,
      });
    }
  };

  return (
    <Button
      label="Identify part"
      icon="magnify-scan"
      disabled={status === 'denied'}
      onPress={photographPart}
      {...buttonProps}
    />
  );
};

export default IdentifyPartButton;
