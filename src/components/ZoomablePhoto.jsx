import { FULL_IMAGE_SIZE } from '@sightglass/domain/records/photos';
import tw from 'twrnc';
import PhotoImage from './PhotoImage.jsx';
import ZoomView from './ZoomView.jsx';

/** Fills its parent. `onSwipe(step)` is that of ZoomView. */
const ZoomablePhoto = ({ photoId, onSwipe, style }) => (
  <ZoomView
    key={photoId}
    imagePixels={FULL_IMAGE_SIZE}
    onSwipe={onSwipe}
    style={[tw`bg-black overflow-hidden`, style]}
  >
    <PhotoImage photoId={photoId} size="full" style={tw`flex-1`} />
  </ZoomView>
);

export default ZoomablePhoto;
