import { View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext.jsx';
import AppText from './AppText.jsx';

const Avatar = ({ name, size = 52 }) => (
  <View
    aria-hidden
    style={[
      tw`rounded-2xl items-center justify-center`,
      { width: size, height: size, backgroundColor: useTheme().colors.primary },
    ]}
  >
    <AppText
      variant={size < 48 ? 'heading' : 'title'}
      color="white"
      allowFontScaling={false}
    >
      {[...name][0]?.toUpperCase()}
    </AppText>
  </View>
);

export default Avatar;
