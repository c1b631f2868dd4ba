import { useCallback, useState } from 'react';
import { Image, View } from 'react-native';
import tw from 'twrnc';
import ZoomView from '../../components/ZoomView.jsx';
import {
  getReadingView,
  getUprightQuarterTurns,
  rotateRectangle,
  rotateSize,
} from './pageGeometry.js';
import { usePageImage } from './usePageImage.js';

// Displayed size from which the standard image looks soft.
const MAX_STANDARD_DISPLAY_PIXELS = 2750;
const LARGE_IMAGE_PIXELS = 4096;
// Paging quickly through a manual downloads no large images.
const LARGE_IMAGE_DELAY_MS = 400;
// In PDF points.
const HIGHLIGHT_PADDING = { x: 2, y: 0.75 };
const MULTIPLY_STYLE = { mixBlendMode: 'multiply' };

const formatPercent = fraction => `${fraction * 100}%`;

const getBoxStyle = ({ x, y, width, height }) => ({
  left: formatPercent(x),
  top: formatPercent(y),
  width: formatPercent(width),
  height: formatPercent(height),
});

function getHighlightStyle({ x, y, width, height }, pageSize) {
  const paddingX = HIGHLIGHT_PADDING.x / pageSize.width;
  const paddingY = HIGHLIGHT_PADDING.y / pageSize.height;
  return getBoxStyle({
    x: x - paddingX,
    y: y - paddingY,
    width: width + 2 * paddingX,
    height: height + 2 * paddingY,
  });
}

/** Positions the page so that, once rotated about its centre, it fills a parent of `rotatedSize`. */
function getPageStyle(pageSize, rotatedSize, quarterTurns) {
  const width = pageSize.width / rotatedSize.width;
  const height = pageSize.height / rotatedSize.height;
  return {
    ...getBoxStyle({ x: (1 - width) / 2, y: (1 - height) / 2, width, height }),
    transform: [{ rotate: `${quarterTurns * 90}deg` }],
  };
}

/** A zoomable page image under the lines of `highlight`. A passage that is printed sideways opens upright. */
const PageCanvas = ({ manual, page, uri, highlight, actions, onSwipe }) => {
  // Kept from the first render, so that a refreshed manual or message does not reset the zoom.
  const [{ pageSize, rectangles }] = useState({
    pageSize: manual.pages[page - 1],
    rectangles: highlight?.rectangles ?? [],
  });
  const [quarterTurns, setQuarterTurns] = useState(() =>
    getUprightQuarterTurns(pageSize, rectangles),
  );
  const [needsLargeImage, setNeedsLargeImage] = useState(false);
  const largeImage = usePageImage({
    manualId: manual.id,
    page,
    size: 'large',
    skip: !needsLargeImage,
    delayMs: LARGE_IMAGE_DELAY_MS,
  });
  const rotatedSize = rotateSize(pageSize, quarterTurns);

  const getInitialView = useCallback(
    viewport =>
      getReadingView(
        viewport,
        rotateSize(pageSize, quarterTurns),
        rectangles.map(rectangle => rotateRectangle(rectangle, quarterTurns)),
      ),
    [pageSize, rectangles, quarterTurns],
  );
  const handleZoom = useCallback(
    longSidePixels =>
      longSidePixels > MAX_STANDARD_DISPLAY_PIXELS && setNeedsLargeImage(true),
    [],
  );

  return (
    <ZoomView
      aspectRatio={rotatedSize.width / rotatedSize.height}
      imagePixels={LARGE_IMAGE_PIXELS}
      getInitialView={getInitialView}
      onZoom={handleZoom}
      onSwipe={onSwipe}
      style={tw`bg-black/20`}
      actions={[
        ...actions,
        {
          icon: 'rotate-right',
          label: 'Rotate page',
          onPress: () => setQuarterTurns((quarterTurns + 1) % 4),
        },
      ]}
    >
      <View
        accessible
        role="img"
        aria-label={
          highlight
            ? `Page ${page}. Highlighted: ${highlight.excerpt}`
            : `Page ${page}`
        }
        style={[
          tw`absolute bg-white`,
          getPageStyle(pageSize, rotatedSize, quarterTurns),
        ]}
      >
        {[uri, largeImage.value].filter(Boolean).map(imageUri => (
          <Image
            key={imageUri}
            testID="manual-page-image"
            source={{ uri: imageUri }}
            resizeMode="stretch"
            resizeMethod="none"
            fadeDuration={0}
            style={tw`absolute w-full h-full`}
          />
        ))}
        {rectangles.map((rectangle, index) => (
          <View
            key={index}
            testID="manual-highlight"
            style={[
              tw`absolute rounded-lg bg-yellow-300/50`,
              MULTIPLY_STYLE,
              getHighlightStyle(rectangle, pageSize),
            ]}
          />
        ))}
      </View>
    </ZoomView>
  );
};

export default PageCanvas;
