import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { importPackage } from '../support/nodeRealm.js';
import { writeTemporaryFile } from './disk.js';

const SENSOR_SIZE = { width: 1280, height: 720 };

/** The native buffers that have not been disposed. */
export const allocatedBuffers = new Set();

async function encodeJpeg(pixelBuffer) {
  if (!allocatedBuffers.has(pixelBuffer)) {
    throw new Error("Can't compress a recycled bitmap");
  }
  const sharp = (await importPackage('sharp')).default;
  return sharp({ create: { ...pixelBuffer, channels: 3, background: 'gray' } })
    .jpeg()
    .toBuffer();
}

/** Serves as both a Photo and an Image. Their file methods resolve a path without a scheme. */
function createImage(pixelBuffer) {
  allocatedBuffers.add(pixelBuffer);
  return {
    ...pixelBuffer,
    dispose: () => allocatedBuffers.delete(pixelBuffer),
    toImageAsync: async () => createImage({ ...pixelBuffer }),
    // Android's Bitmap.scale returns the same bitmap for an unchanged size.
    resizeAsync: async (width, height) =>
      createImage(
        width === pixelBuffer.width ? pixelBuffer : { width, height },
      ),
    saveToTemporaryFileAsync: async () =>
      writeTemporaryFile(await encodeJpeg(pixelBuffer)),
    toEncodedImageDataAsync: async () => ({
      buffer: Uint8Array.from(await encodeJpeg(pixelBuffer)).buffer,
    }),
  };
}

const Camera = ({ ref, isActive, onStarted, style }) => {
  const reportStart = useEffectEvent(onStarted);
  useEffect(() => {
    if (isActive) {
      reportStart();
    }
  }, [isActive]);
  useImperativeHandle(ref, () => ({ focusTo: async () => {} }));
  return <View style={style} />;
};

const mockVisionCamera = {
  Camera,
  useCameraDevice: () => ({ hasTorch: true, maxZoom: 8 }),
  usePhotoOutput: () => ({
    capturePhoto: async () => createImage({ ...SENSOR_SIZE }),
  }),
};

jest.mock('react-native-vision-camera', () => mockVisionCamera);
