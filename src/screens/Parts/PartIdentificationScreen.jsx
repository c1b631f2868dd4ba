import { View } from 'react-native';
import tw from 'twrnc';
import Screen from '../../components/Screen.jsx';
import ZoomablePhoto from '../../components/ZoomablePhoto.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import CandidateList from './CandidateList.jsx';

const STACKED_PHOTO_HEIGHT_FRACTION = 0.28;

const PartIdentificationScreen = ({ route }) => {
  const { jobId, equipmentId, photoId } = route.params;
  const { isWide, height } = useLayout();
  return (
    <Screen title="Part identification">
      <View style={tw.style('flex-1', isWide && 'flex-row')}>
        <View
          style={
            isWide
              ? tw`w-5/12`
              : { height: height * STACKED_PHOTO_HEIGHT_FRACTION }
          }
        >
          <ZoomablePhoto photoId={photoId} />
        </View>
        <View style={tw`flex-1`}>
          <CandidateList
            key={photoId}
            origin={{ jobId, equipmentId, photoId }}
          />
        </View>
      </View>
    </Screen>
  );
};

export default PartIdentificationScreen;
