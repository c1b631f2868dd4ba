import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const BAR_PITCH = 10;
const BAR_WIDTH = 6;
const VIEW_HEIGHT = 160;

/** The newest level is in the centre, and older ones move outwards on both sides. */
const buildBarPath = levels =>
  levels
    .flatMap((level, age) => {
      const taper = Math.cos((age / levels.length) * (Math.PI / 2));
      const height = 0.1 + level * taper * (VIEW_HEIGHT - BAR_WIDTH);
      return [-age, age].map(
        index =>
          `M${(levels.length + index) * BAR_PITCH} ${(VIEW_HEIGHT - height) / 2}v${height}`,
      );
    })
    .join('');

/** Draws the microphone's signal, or the reply's while it plays. Only this component renders for each level. */
const Waveform = ({ subscribeToLevels, levelCount, style }) => {
  const [levels, setLevels] = useState(() => Array(levelCount).fill(0));
  useEffect(
    () =>
      subscribeToLevels(level =>
        setLevels(previous => [level, ...previous.slice(0, -1)]),
      ),
    [subscribeToLevels],
  );
  return (
    <View aria-hidden testID="waveform" style={style}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${2 * levelCount * BAR_PITCH} ${VIEW_HEIGHT}`}
      >
        <Path
          d={buildBarPath(levels)}
          stroke="white"
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
};

export default Waveform;
