import { clampValue } from '../../utils/zoomGeometry.js';

// Screen points per PDF point. At MIN_READABLE_ZOOM, 9-point print is shown at about 12 points.
const MIN_READABLE_ZOOM = 1.35;
const MAX_INITIAL_ZOOM = 1.7;
const HIGHLIGHT_MARGIN = 20;
// The heading and the lines before a passage stay in view above it.
const TOP_CONTEXT_FRACTION = 0.12;

export const rotateSize = ({ width, height }, quarterTurns) =>
  quarterTurns % 2 ? { width: height, height: width } : { width, height };

/** Returns a rectangle of page fractions after the page is turned clockwise. */
export function rotateRectangle(rectangle, quarterTurns) {
  const { x, y, width, height } = rectangle;
  return quarterTurns === 0
    ? rectangle
    : rotateRectangle(
        { x: 1 - y - height, y: x, width: height, height: width },
        quarterTurns - 1,
      );
}

/** Returns the clockwise quarter turns that make a passage horizontal. `rectangles` are its lines, in reading order. */
export function getUprightQuarterTurns(pageSize, rectangles) {
  const verticalLines = rectangles.filter(
    ({ width, height }) =>
      height * pageSize.height > 3 * width * pageSize.width,
  );
  if (verticalLines.length <= rectangles.length / 2) {
    return 0;
  }
  return verticalLines.at(-1).x + verticalLines.at(-1).width <
    verticalLines[0].x
    ? 3
    : 1;
}

/**
 * Returns ZoomView's initial view: the top of the page at full width, or the highlight, enlarged to a readable size as
 * far as its lines stay whole.
 */
export function getReadingView(viewport, pageSize, rectangles) {
  const fullWidth = Math.min(viewport.width, pageSize.width * MAX_INITIAL_ZOOM);
  if (rectangles.length === 0) {
    return { width: fullWidth, centerX: 0.5, centerY: 0 };
  }
  const left = Math.min(...rectangles.map(({ x }) => x));
  const right = Math.max(...rectangles.map(({ x, width }) => x + width));
  const top = Math.min(...rectangles.map(({ y }) => y));
  const bottom = Math.max(...rectangles.map(({ y, height }) => y + height));
  const width = clampValue(
    (viewport.width - 2 * HIGHLIGHT_MARGIN) / (right - left),
    fullWidth,
    Math.max(fullWidth, pageSize.width * MIN_READABLE_ZOOM),
  );
  const visibleFraction =
    (viewport.height * pageSize.width) / (width * pageSize.height);
  return {
    width,
    centerX: (left + right) / 2,
    centerY: Math.min(
      (top + bottom) / 2,
      top + visibleFraction * (0.5 - TOP_CONTEXT_FRACTION),
    ),
  };
}
