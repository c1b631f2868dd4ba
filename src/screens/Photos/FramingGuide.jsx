import { useState } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../../context/ThemeContext.jsx';

const CORNER_CLASSES = [
  'top-0 left-0 border-t-4 border-l-4 rounded-tl-2xl',
  'top-0 right-0 border-t-4 border-r-4 rounded-tr-2xl',
  'bottom-0 left-0 border-b-4 border-l-4 rounded-bl-2xl',
  'bottom-0 right-0 border-b-4 border-r-4 rounded-br-2xl',
];

/** Corner marks of `aspectRatio`, centred in the preview and clear of the controls above and below. */
const FramingGuide = ({ aspectRatio }) => {
  const borderColor = useTheme().tones.primary.accent;
  const [area, setArea] = useState({ width: 0, height: 0 });
  const width = Math.min(area.width * 0.84, area.height * 0.6 * aspectRatio);
  return (
    <View
      onLayout={event => setArea(event.nativeEvent.layout)}
      style={tw`flex-1 items-center justify-center`}
    >
      <View style={{ width, aspectRatio }}>
        {CORNER_CLASSES.map(classes => (
          <View
            key={classes}
            style={[tw.style('absolute w-12 h-12', classes), { borderColor }]}
          />
        ))}
      </View>
    </View>
  );
};

export default FramingGuide;
