import { useEffect, useRef } from 'react';
import { StatusBar, View } from 'react-native';
import tw from 'twrnc';
import CameraDeniedNotice from '../../components/CameraDeniedNotice.jsx';
import Screen from '../../components/Screen.jsx';
import ScrollColumn from '../../components/ScrollColumn.jsx';
import { usePermission } from '../../hooks/usePermission.js';
import { resolveCaptureRequest } from '../../hooks/usePhotoCapture.js';
import { useSavePhoto } from '../../hooks/useSavePhoto.js';
import Viewfinder from './Viewfinder.jsx';

/** With `requestId` it takes one photo of `kind` for `usePhotoCapture`; without, any number until it is closed. */
const CameraScreen = ({ route, navigation }) => {
  const { jobId, equipmentId, kind, requestId } = route.params;
  const { status, request: requestCamera } = usePermission('camera');
  const { request: requestLocation } = usePermission('location');
  const savePhoto = useSavePhoto();
  const photoRef = useRef(null);

  useEffect(() => {
    requestCamera().then(result => result === 'granted' && requestLocation());
  }, [requestCamera, requestLocation]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        resolveCaptureRequest(requestId, photoRef.current),
      ),
    [navigation, requestId],
  );

  const closeCamera = () => navigation.isFocused() && navigation.goBack();

  const saveCapture = async (capture, chosenKind) => {
    photoRef.current = await savePhoto(capture, {
      jobId,
      equipmentId,
      kind: chosenKind,
    });
    if (requestId) {
      closeCamera();
    }
    return photoRef.current;
  };

  if (status === 'denied') {
    return (
      <Screen title="Camera">
        <ScrollColumn>
          <CameraDeniedNotice />
        </ScrollColumn>
      </Screen>
    );
  }
  return (
    <View style={tw`flex-1 bg-black`}>
      <StatusBar barStyle="light-content" />
      <Viewfinder
        isAllowed={status === 'granted'}
        fixedKind={kind}
        onCapture={saveCapture}
        onClose={closeCamera}
      />
    </View>
  );
};

export default CameraScreen;
