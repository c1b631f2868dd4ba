import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import AppText from '../../components/AppText.jsx';
import PhotoImage from '../../components/PhotoImage.jsx';
import Touchable from '../../components/Touchable.jsx';
import { useTheme } from '../../context/ThemeContext.jsx';
import { formatDayAndTime } from '../../utils/formatting.js';
import { PHOTO_KINDS } from '../../utils/photoKinds.js';
import UploadStateChip from './UploadStateChip.jsx';

const PhotoTile = ({ photo, width }) => {
  const navigation = useNavigation();
  const { styles } = useTheme();
  return (
    <Touchable
      testID="photo-tile"
      onPress={() =>
        navigation.navigate('PhotoViewer', {
          jobId: photo.jobId,
          photoId: photo.id,
        })
      }
      style={[styles.card, tw`p-0 overflow-hidden`, { width }]}
    >
      <PhotoImage photo={photo} style={tw`w-full aspect-4/3`} />
      <View style={tw`px-3 py-2`}>
        <AppText variant="strong">{PHOTO_KINDS[photo.kind].label}</AppText>
        <AppText variant="caption" color="muted">
          {formatDayAndTime(photo.takenAt)}
        </AppText>
      </View>
      <UploadStateChip photo={photo} style={tw`absolute top-2 left-2`} />
    </Touchable>
  );
};

export default memo(PhotoTile);
