import Svg, { Circle, Path } from 'react-native-svg';

const BOLT_ANGLES = [30, 90, 150, 210, 270, 330].map(
  degrees => (degrees * Math.PI) / 180,
);

/** A round sight glass with a level line. */
const Logo = ({ size = 48 }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
    <Circle cx={48} cy={48} r={47} fill="#075D56" />
    {BOLT_ANGLES.map(angle => (
      <Circle
        key={angle}
        cx={48 + 39.5 * Math.cos(angle)}
        cy={48 + 39.5 * Math.sin(angle)}
        r={2.8}
        fill="#99F6E4"
      />
    ))}
    <Circle cx={48} cy={48} r={32} fill="#FFFFFF" />
    <Path d="M21 48a27 27 0 0 0 54 0z" fill="#189586" />
    <Path d="M16 48h64" stroke="#075D56" strokeWidth={4} />
    <Circle cx={56} cy={59} r={3.5} fill="#FFFFFF" />
    <Circle cx={45} cy={66} r={2.2} fill="#FFFFFF" />
    <Path
      d="M30 37a21 21 0 0 1 13-9.5"
      stroke="#5EEAD4"
      strokeWidth={4}
      strokeLinecap="round"
      fill="none"
    />
  </Svg>
);

export default Logo;
