import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext.jsx';
import { GRADIENTS } from '../../utils/themeStyles.js';

const [, ACCENT] = GRADIENTS.signIn;

const repeatPath = (count, buildSegment) =>
  Array.from({ length: count }, (_, index) => buildSegment(index)).join('');

const Skyline = ({ fill }) => (
  <G strokeOpacity={0.3} strokeWidth={1.5}>
    <Circle cx={560} cy={84} r={34} />
    <Path
      d="M548 122h78a13 13 0 0 0-8-23a20 20 0 0 0-37-5a15 15 0 0 0-24 12a9 9 0 0 0-9 16z"
      fill={fill}
    />
    <Path d="M-130 282v-60h60v60m0-90h56v90M-14 246h22M8 282v-70h56v70m0-46h46v46M566 282v-56h44M610 282v-78h74v78m0-46h50v46m0-100h60v100m0-54h60v54M-70 192v30M734 182v54" />
    <Path
      d={repeatPath(
        3,
        row =>
          `M20 ${228 + row * 16}h10m12 0h10M622 ${222 + row * 18}h10m10 0h10m10 0h10M580 ${240 + row * 14}h16`,
      )}
    />
    <Path d="M630 180v-28l17-12l17 12v28zm0-28h34m-34 14h34M634 180l-4 24l30-24l4 24z" />
    <Path d="M-400 282h1520M-400 292h1520M-400 318h1520" />
    <Path d={repeatPath(14, index => `M${-240 + index * 92} 292v26`)} />
    <Path d="M20 384h44m14 0h14M250 392h70m16 0h22M596 388h60" />
  </G>
);

const Fan = ({ x, fill }) => (
  <G transform={`translate(${x} 184)`}>
    <Path d="M-46 0v11a46 13 0 0 0 92 0v-11" fill={fill} />
    <Ellipse rx={46} ry={13} fill={fill} />
    <G strokeWidth={1}>
      <Ellipse rx={34} ry={9.4} />
      <Ellipse rx={21} ry={5.6} />
      <Path d="M-46 0h92M-23-11l46 22M23-11l-46 22" />
    </G>
    <Ellipse rx={8} ry={2.6} fill={ACCENT} />
    <Path
      d="M-24-26c-9-13 9-21 0-36M0-28c-11-19 11-31 0-52M24-26c-9-13 9-21 0-36"
      stroke={ACCENT}
      strokeOpacity={0.7}
    />
  </G>
);

const RooftopUnit = ({ fill, tint }) => (
  <>
    {/* Supply duct */}
    <Path
      d="M190 244h-46a58 58 0 0 0-58 58v46h52v-38a14 14 0 0 1 14-14h38"
      fill={fill}
    />
    <Path
      d="M172 241v58M148 241v57M83 308h58M103 261l39 39"
      strokeWidth={1.25}
    />
    <Rect x={78} y={348} width={68} height={10} rx={2} fill={tint} />
    {/* Curb and cabinet */}
    <Path d="M200 345v16h264l68-39v-17" fill={tint} />
    <Path d="M470 215l70-40v130l-70 40z" fill={tint} />
    <Path d="M190 215l70-40h280l-70 40zM190 215h280v130h-280z" fill={fill} />
    <Fan x={308} fill={fill} />
    <Fan x={422} fill={fill} />
    {/* Control panel, nameplate and condenser coil */}
    <G strokeWidth={1.25}>
      <Rect x={202} y={227} width={84} height={106} rx={4} />
      <Rect x={216} y={242} width={44} height={28} rx={2} fill={tint} />
      <Path d="M222 250h20m-20 6h32m-32 6h26M226 300l11 19h-22zm0 7v5m0 3.5v.5M250 309h22m-22 5h22m-22 5h22" />
      <Rect x={298} y={227} width={160} height={106} rx={4} />
      <Path
        d={repeatPath(25, index => `M${306 + index * 6} 235v90`)}
        strokeOpacity={0.45}
      />
      <Path d="M298 262h160m-160 36h160" />
    </G>
    <Path d="M276 276v18" strokeWidth={4} />
    <Path d="M210 244v-8h8m40 0h8v8m0 24v8h-8m-40 0h-8v-8" stroke={ACCENT} />
    {/* Disconnect switch */}
    <Path d="M484 228l26-15v38l-26 15z" fill={fill} strokeWidth={1.5} />
    <Path d="M497 232v14M497 259v70" strokeWidth={1.5} />
    {/* Liquid line with its sight glass */}
    <Path
      d="M522 282h18a16 16 0 0 1 16 16v24a6 6 0 0 0 6 6h72a16 16 0 0 1 16 16v16h-10v-16a6 6 0 0 0-6-6h-72a16 16 0 0 1-16-16v-24a6 6 0 0 0-6-6h-18a5 5 0 0 1 0-10z"
      fill={fill}
    />
    <Rect x={631} y={360} width={28} height={8} rx={2} fill={tint} />
    <Rect x={573} y={324} width={48} height={18} rx={3} fill={tint} />
    <Circle cx={597} cy={333} r={17} fill={fill} />
    <Path d="M586 333a11 11 0 0 0 22 0z" fill={ACCENT} strokeWidth={1.25} />
    <Circle cx={597} cy={333} r={11} strokeWidth={1.25} />
  </>
);

const CitedPage = ({ fill, highlight }) => (
  <>
    <Path
      d="M156 124c50 0 66 50 66 106"
      stroke={ACCENT}
      strokeDasharray="1 7"
    />
    <G transform="translate(58 62) rotate(-5)">
      <Path
        d="M6 0h62l20 20v90a6 6 0 0 1-6 6h-76a6 6 0 0 1-6-6v-104a6 6 0 0 1 6-6z"
        fill={fill}
      />
      <Rect
        x={8}
        y={54}
        width={72}
        height={23}
        rx={4}
        fill={highlight}
        fillOpacity={0.4}
        stroke="none"
      />
      <Path d="M14 20h34" strokeWidth={3.5} />
      <Path
        d="M68 0v20h20M14 35h60m-60 10h50m-50 16h60m-60 9h42m-42 18h60m-60 10h34"
        strokeWidth={1.25}
      />
    </G>
  </>
);

/** A rooftop unit whose nameplate leads to a highlighted manual page. It fills its parent and stands on its bottom edge. */
const RooftopDrawing = () => {
  const { colors, tones } = useTheme();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 36 720 400"
      preserveAspectRatio="xMidYMax meet"
    >
      <G
        fill="none"
        stroke={tones.success.text}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Skyline fill={colors.screen} />
        <RooftopUnit fill={colors.card} tint={tones.success.fill} />
        <CitedPage fill={colors.card} highlight={colors.warning} />
      </G>
    </Svg>
  );
};

export default RooftopDrawing;
