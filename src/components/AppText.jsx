import { Text } from 'react-native';
import { useTheme } from '../context/ThemeContext.jsx';
import { TEXT_STYLES } from '../utils/themeStyles.js';

/** `color` is a theme colour name or a literal colour. */
const AppText = ({ variant = 'body', color = 'text', style, ...props }) => {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[TEXT_STYLES[variant], { color: colors[color] ?? color }, style]}
      {...props}
    />
  );
};

export default AppText;
