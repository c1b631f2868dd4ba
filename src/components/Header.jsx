import { DrawerActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext.jsx';
import { useLayout } from '../hooks/useLayout.js';
import AppText from './AppText.jsx';
import IconButton from './IconButton.jsx';

/** Shows the menu button on a drawer screen and the back arrow elsewhere. */
const Header = ({ title, actions }) => {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const isDrawerScreen = navigation.getState().type === 'drawer';
  return (
    <View
      style={[
        useTheme().styles.surface,
        { paddingTop: useSafeAreaInsets().top },
      ]}
    >
      <View style={tw`flex-row items-center min-h-14 px-2 gap-2`}>
        <View style={tw`grow basis-0 min-w-12 items-start`}>
          {!isDrawerScreen && (
            <IconButton
              icon="arrow-left"
              label="Back"
              onPress={() => navigation.pop()}
            />
          )}
          {isDrawerScreen && !isWide && (
            <IconButton
              icon="menu"
              label="Open menu"
              onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
            />
          )}
        </View>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          style={tw`shrink`}
        >
          {title}
        </AppText>
        <View
          style={[
            tw`grow basis-0 flex-row justify-end items-center`,
            { minWidth: 48 * Math.max(1, actions?.length ?? 0) },
          ]}
        >
          {actions?.map(
            action =>
              action.element ?? <IconButton key={action.label} {...action} />,
          )}
        </View>
      </View>
    </View>
  );
};

export default Header;
