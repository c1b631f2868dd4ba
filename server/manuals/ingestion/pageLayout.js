import { BOX_SCALE } from '@sightglass/domain/manuals/boxes';

const MARGIN_HEIGHT = 0.09 * BOX_SCALE;

export const isInMargin = ({ box: [, top, , bottom] }) =>
  bottom < MARGIN_HEIGHT || top > BOX_SCALE - MARGIN_HEIGHT;

export const getStyleKey = ({ fontSize, isBold }) => `${fontSize} ${isBold}`;

export const countCharacters = lines =>
  lines.reduce((sum, line) => sum + line.text.length, 0);
