import { BOX_SCALE } from '@sightglass/domain/manuals/boxes';

const MARGIN_HEIGHT = 0.09 * BOX_SCALE;

export const isInMargin = ({ box: [, top, , bottom] }) =>
  bottom < MARGIN_HEIGHT || top > BOX_SCALE - MARGIN_HEIGHT;

export const getStyleKey = ({ fontSize, isBold }) => `${fontSize} ${isBold}`;

export const countCharacters = lines =>
  lines.reduce((sum, line) => sum + line.text.length, 0);

/** Map.groupBy, which Node.js 20 lacks. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
}
