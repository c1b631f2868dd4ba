import { View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext.jsx';
import Icon from './Icon.jsx';

const IconTile = ({ icon, tone = 'primary', size = 44, isRound = false }) => {
  const { fill, text } = useTheme().tones[tone];
  return (
    <View
      style={[
        tw.style(
          'items-center justify-center',
          isRound ? 'rounded-full' : 'rounded-xl',
        ),
        { width: size, height: size, backgroundColor: fill },
      ]}
    >
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
};

export default IconTile;
