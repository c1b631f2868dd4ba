import sharp from 'sharp';

const SEGMENT_PATHS = {
  E1: 'M340 150h-36v80h36M304 190h32M400 150v80',
  E3: 'M340 150h-36v80h36M304 190h32M364 150h36v80h-36M368 190h32',
};

/** Draws a control panel whose display shows `code`, as a camera that has moved by `offset` pixels would see it. */
export const createFrame = ({ code = 'E1', offset = 0, brightness = 1 } = {}) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="768" height="576">
      <rect width="768" height="576" fill="#8a9099"/>
      <g transform="translate(${offset} ${offset / 2})" fill="none" stroke-width="10">
        <rect x="120" y="70" width="520" height="430" rx="12" fill="#2c5c46"/>
        <rect x="280" y="125" width="150" height="130" fill="#111"/>
        <path d="${SEGMENT_PATHS[code]}" stroke="#ff6a4d"/>
        <rect x="170" y="320" width="150" height="130" fill="#222"/>
        <circle cx="520" cy="380" r="62" fill="#ccd"/>
        <path d="M200 320C200 200 60 260 20 120" stroke="#d33"/>
        <path d="M290 450C330 560 500 540 520 440" stroke="#ec3"/>
      </g></svg>`),
  )
    .modulate({ brightness })
    .jpeg()
    .toBuffer();
