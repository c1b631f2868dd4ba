import { View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext.jsx';
import AppText from './AppText.jsx';

const CountBadge = ({ count, style }) => {
  const { colors } = useTheme();
  return count > 0 ? (
    <View
      style={[
        tw`min-w-5 px-1.5 py-0.5 rounded-full items-center`,
        { backgroundColor: colors.primary },
        style,
      ]}
    >
      <AppText variant="badge" color="white" numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  ) : null;
};

export default CountBadge;
