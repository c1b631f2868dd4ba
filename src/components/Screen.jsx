import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext.jsx';
import { useWorkspace } from '../context/WorkspaceContext.jsx';
import Header from './Header.jsx';
import SyncBanner from './SyncBanner/SyncBanner.jsx';

/**
 * The frame of a screen: header, sync banner, safe area and keyboard avoidance.
 *
 * @param {object[]} [actions] header controls: IconButton props, or `{element}` with a keyed element
 * @param {boolean} [hasBottomInset] false when a tab bar inside the screen applies the inset
 * @param {boolean} [hasSyncBanner] false on a screen that a customer holds, since the banner's list names other customers
 */
const Screen = ({
  title,
  actions,
  hasBottomInset = true,
  hasSyncBanner = true,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const isSignedIn = useWorkspace() !== null;
  const isFocused = useIsFocused();
  const padding = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={useTheme().styles.screen}>
      <Header title={title} actions={actions} />
      {hasSyncBanner && isSignedIn && isFocused && <SyncBanner />}
      <View style={[tw`flex-1`, padding]}>{children}</View>
    </KeyboardAvoidingView>
  );
};

export default Screen;
