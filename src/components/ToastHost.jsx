import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import tw from 'twrnc';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';

const createRenderer =
  (icon, fillClass) =>
  ({ text1: message, isVisible }) =>
    isVisible && (
      <View
        role="alert"
        style={tw`flex-row items-center justify-center gap-3 rounded-xl p-3 w-[70%] max-w-140 shadow-lg ${fillClass}`}
      >
        <Icon name={icon} color="white" />
        <AppText variant="strong" color="white" style={tw`shrink`}>
          {message}
        </AppText>
      </View>
    );

const RENDERERS = {
  success: createRenderer('check-circle', 'bg-emerald-700'),
  info: createRenderer('information', 'bg-blue-700'),
  error: createRenderer('alert-circle', 'bg-red-700'),
};

const ToastHost = () => (
  <Toast config={RENDERERS} topOffset={useSafeAreaInsets().top + 6} />
);

export default ToastHost;
