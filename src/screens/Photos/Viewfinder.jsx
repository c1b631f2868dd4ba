import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import tw from 'twrnc';
import AppText from '../../components/AppText.jsx';
import IconButton from '../../components/IconButton.jsx';
import { useAdapters } from '../../context/AdaptersContext.js';
import { useLayout } from '../../hooks/useLayout.js';
import { PHOTO_KINDS } from '../../utils/photoKinds.js';
import { showToast } from '../../utils/toasts.js';
import CameraChoices from './CameraChoices.jsx';
import CameraErrorNotice from './CameraErrorNotice.jsx';
import FramingGuide from './FramingGuide.jsx';
import PreviewGestures from './PreviewGestures.jsx';
import ShutterBar from './ShutterBar.jsx';
import TorchButton from './TorchButton.jsx';
import { useCamera } from './useCamera.js';

const ZOOM_STEPS = [1, 2, 4];
const MAX_USEFUL_ZOOM = 8;

const KIND_OPTIONS = Object.entries(PHOTO_KINDS)
  .filter(([, { hint }]) => hint)
  .map(([value, { label }]) => ({ value, label }));

/** The camera preview with its controls. `onCapture(capture, kind)` resolves the saved photo. */
const Viewfinder = ({ isAllowed, fixedKind, onCapture, onClose }) => {
  const { CameraView } = useAdapters();
  const insets = useSafeAreaInsets();
  const { width, height } = useLayout();
  const camera = useCamera({ isEnabled: isAllowed });
  const { cameraRef, capabilities } = camera;
  const [kind, setKind] = useState(fixedKind ?? 'component');
  const [zoom, setZoom] = useState(1);
  const [savedPhotos, setSavedPhotos] = useState([]);
  const isLandscape = width > height;
  const maxZoom = Math.min(capabilities?.maxZoom ?? 1, MAX_USEFUL_ZOOM);

  const takePhoto = async () => {
    try {
      const photo = await onCapture(await cameraRef.current.takePhoto(), kind);
      setSavedPhotos(photos => [...photos, photo]);
    } catch (error) {
      showToast(`The photo was not saved. ${error.message}`, 'error');
    }
  };

  return (
    <View style={tw.style('flex-1', isLandscape && 'flex-row')}>
      <View style={tw`flex-1`}>
        {isAllowed && !camera.hasFailedToStart && (
          <CameraView {...camera.viewProps} zoom={zoom} />
        )}
        {capabilities && (
          <PreviewGestures
            onFocus={point => cameraRef.current.focusAt(point)}
            onScale={factor =>
              setZoom(value => Math.min(Math.max(value * factor, 1), maxZoom))
            }
          >
            <FramingGuide aspectRatio={PHOTO_KINDS[kind].guideAspectRatio} />
          </PreviewGestures>
        )}
        <View
          style={[
            tw`flex-row items-center gap-3 p-3 bg-black/70`,
            { paddingTop: insets.top + 12, paddingLeft: insets.left + 12 },
          ]}
        >
          <IconButton
            icon="close"
            label="Close camera"
            color="white"
            onPress={onClose}
            style={tw`w-14 h-14 bg-white/20`}
          />
          <View style={tw`flex-1 items-center`}>
            <AppText role="heading" variant="heading" color="white">
              {PHOTO_KINDS[kind].label} photo
            </AppText>
            <AppText variant="caption" color="white" style={tw`text-center`}>
              {PHOTO_KINDS[kind].hint}
            </AppText>
          </View>
          <TorchButton camera={camera} />
        </View>
        <CameraErrorNotice camera={camera} style={tw`m-4`} />
        <View
          style={[
            tw`mt-auto self-center items-center gap-2`,
            { marginBottom: 12 + (isLandscape ? insets.bottom : 0) },
          ]}
        >
          {maxZoom >= ZOOM_STEPS[1] && (
            <CameraChoices
              label="Zoom"
              options={ZOOM_STEPS.filter(step => step <= maxZoom).map(step => ({
                value: step,
                label: `${step}×`,
              }))}
              value={ZOOM_STEPS.findLast(step => step <= zoom)}
              onChange={setZoom}
            />
          )}
          {!fixedKind && (
            <CameraChoices
              label="Kind of photo"
              options={KIND_OPTIONS}
              value={kind}
              onChange={setKind}
            />
          )}
        </View>
      </View>
      <ShutterBar
        isVertical={isLandscape}
        isReady={Boolean(capabilities)}
        savedPhotos={savedPhotos}
        onShutter={takePhoto}
        onDone={onClose}
      />
    </View>
  );
};

export default Viewfinder;
