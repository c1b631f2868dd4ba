import { Image, View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext.jsx';
import { usePhotoUri } from '../hooks/usePhotoUri.js';
import { useRecord } from '../hooks/useRecords.js';
import { PHOTO_KINDS } from '../utils/photoKinds.js';
import Icon from './Icon.jsx';

function describeImage({ photo, isLoading, isUnavailable }) {
  if (isLoading) {
    return { label: 'Photo', icon: 'image-outline' };
  }
  if (!photo) {
    return { label: 'Photo not available', icon: 'image-off-outline' };
  }
  return isUnavailable
    ? { label: 'Photo not downloaded yet', icon: 'cloud-off-outline' }
    : {
        label: `${PHOTO_KINDS[photo.kind].label} photo`,
        icon: 'image-outline',
      };
}

/**
 * Shows the photo with `photoId`, or the record `photo`, and downloads it when needed. A thumbnail fills the frame that
 * `style` gives; the full image fits inside it, and its thumbnail stands in until it is on the tablet.
 */
const PhotoImage = ({
  photoId,
  photo: givenPhoto,
  size = 'thumbnail',
  style,
}) => {
  const { tones } = useTheme();
  const { record, isLoading } = useRecord('photos', photoId);
  const photo = givenPhoto ?? record;
  const isFull = size === 'full';
  const thumbnail = usePhotoUri(photo, 'thumbnail');
  const full = usePhotoUri(isFull ? photo : null, 'full');
  const uri = full.uri ?? thumbnail.uri;
  const { label, icon } = describeImage({
    photo,
    isLoading,
    isUnavailable: !uri && thumbnail.error,
  });
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[
        tw`items-center justify-center overflow-hidden`,
        !isFull && { backgroundColor: tones.neutral.fill },
        style,
      ]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          resizeMode={isFull ? 'contain' : 'cover'}
          style={tw`absolute inset-0`}
        />
      ) : (
        <Icon name={icon} size={28} color="inputBorder" />
      )}
    </View>
  );
};

export default PhotoImage;
