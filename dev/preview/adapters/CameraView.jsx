import { THUMBNAIL_SIZE } from '@sightglass/domain/records/photos';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { fitImageSize } from '../../../src/utils/imageSize.js';

const MAX_DIGITAL_ZOOM = 4;
const VIDEO_STYLE = { width: '100%', height: '100%', objectFit: 'cover' };

const stopStream = stream => stream.getTracks().forEach(track => track.stop());

/** Encodes the centre of the current video frame, cropped by `zoom`, as a JPEG blob. */
function encodeFrame(video, zoom, maxSize, quality) {
  const crop = {
    width: video.videoWidth / zoom,
    height: video.videoHeight / zoom,
  };
  const { width, height } = fitImageSize(crop, maxSize);
  const canvas = new OffscreenCanvas(width, height);
  canvas
    .getContext('2d')
    .drawImage(
      video,
      (video.videoWidth - crop.width) / 2,
      (video.videoHeight - crop.height) / 2,
      crop.width,
      crop.height,
      0,
      0,
      width,
      height,
    );
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
}

const CameraView = ({
  ref,
  isActive,
  isTorchOn = false,
  zoom = 1,
  onReady,
  onError,
}) => {
  const videoRef = useRef(null);
  const reportError = useEffectEvent(error => onError?.(error));
  const getTrack = () => videoRef.current.srcObject?.getVideoTracks()[0];

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const video = videoRef.current;
    const pendingStream = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment', width: 1280 } })
      .then(
        stream => (video.srcObject = stream),
        error => {
          reportError(error);
        },
      );
    return () => {
      pendingStream.then(stream => stream && stopStream(stream));
    };
  }, [isActive]);

  useEffect(() => {
    const track = getTrack();
    if (track?.getCapabilities().torch) {
      track
        .applyConstraints({ advanced: [{ torch: isTorchOn }] })
        .catch(error => reportError(error));
    }
  }, [isTorchOn]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const blobs = await Promise.all([
        encodeFrame(videoRef.current, zoom, Infinity, 0.9),
        encodeFrame(videoRef.current, zoom, THUMBNAIL_SIZE, 0.7),
      ]);
      const [uri, thumbnailUri] = blobs.map(URL.createObjectURL);
      return { uri, thumbnailUri };
    },

    async captureFrame({ maxSize }) {
      const blob = await encodeFrame(videoRef.current, zoom, maxSize, 0.7);
      return new Uint8Array(await blob.arrayBuffer());
    },

    focusAt({ x, y }) {
      const { clientWidth, clientHeight } = videoRef.current;
      const pointsOfInterest = [{ x: x / clientWidth, y: y / clientHeight }];
      return getTrack().applyConstraints({ advanced: [{ pointsOfInterest }] });
    },
  }));

  return (
    <View aria-hidden style={tw`absolute inset-0 overflow-hidden`}>
      <video
        ref={videoRef}
        autoPlay
        muted
        playsInline
        style={{ ...VIDEO_STYLE, scale: zoom }}
        onPlaying={() =>
          onReady?.({
            hasTorch: Boolean(getTrack().getCapabilities().torch),
            maxZoom: MAX_DIGITAL_ZOOM,
          })
        }
      />
    </View>
  );
};

export default CameraView;
