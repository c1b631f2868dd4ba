import { SIGNATURE_SIZE } from './schemas.js';

export const SIGNATURE_INK = Object.freeze({ color: '#111827', width: 3.5 });

/** Returns an SVG document. `strokes` must have passed `signatureSchema`, which admits no markup. */
export const renderSignatureSvg = strokes =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}">
    <path d="${strokes}" fill="none" stroke="${SIGNATURE_INK.color}" stroke-width="${SIGNATURE_INK.width}"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
