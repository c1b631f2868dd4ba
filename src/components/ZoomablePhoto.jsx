import { View } from 'react-native';
import tw from 'twrnc';
import PhotoImage from './PhotoImage.jsx';

const ZoomablePhoto = ({ photoId, style }) => (
  <View style={[tw`flex-1 bg-black overflow-hidden`, style]}>
    <PhotoImage photoId={photoId} size="full" style={tw`flex-1`} />
  </View>
);

export default ZoomablePhoto;
