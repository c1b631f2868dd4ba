import { ActivityIndicator } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext.jsx';

const LoadingState = () => (
  <ActivityIndicator
    aria-label="Loading"
    size="large"
    color={useTheme().colors.primary}
    style={tw`grow p-6`}
  />
);

export default LoadingState;
