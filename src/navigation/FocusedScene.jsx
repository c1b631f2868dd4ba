import { useNavigationState, useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import tw from 'twrnc';

/** Keeps an unselected tab or drawer screen mounted, but out of reach of keyboard focus and screen readers. */
const FocusedScene = ({ children }) => {
  const { key } = useRoute();
  const isSelected = useNavigationState(
    state => state.routes[state.index].key === key,
  );
  return <View style={isSelected ? tw`flex-1` : tw`hidden`}>{children}</View>;
};

export default FocusedScene;
