import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAuth } from '../context/AuthContext.jsx';
import { ConfirmProvider } from '../context/ConfirmContext.jsx';
import { useTheme } from '../context/ThemeContext.jsx';
import { WorkspaceProvider } from '../context/WorkspaceContext.jsx';
import { SIGNED_IN_SCREENS, SIGNED_OUT_SCREENS } from './stackScreens.js';

const Stack = createNativeStackNavigator();

const ScreenStack = ({ screens }) => {
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      background: colors.screen,
      card: colors.surface,
      border: colors.border,
    },
  };
  return (
    <ConfirmProvider>
      <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {screens.map(screen => (
            <Stack.Screen key={screen.name} {...screen} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </ConfirmProvider>
  );
};

const RootNavigator = () => {
  const { user } = useAuth();
  return user ? (
    <WorkspaceProvider key={user.id}>
      <ScreenStack screens={SIGNED_IN_SCREENS} />
    </WorkspaceProvider>
  ) : (
    <ScreenStack screens={SIGNED_OUT_SCREENS} />
  );
};

export default RootNavigator;
