import { View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext.jsx';
import AppText from './AppText.jsx';

const Card = ({ title, style, children, ...props }) => (
  <View style={[useTheme().styles.card, tw`gap-3`, style]} {...props}>
    {title && (
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
    )}
    {children}
  </View>
);

export default Card;
