import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import tw from 'twrnc';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** A modal layer over a scrim that closes it when tapped. */
const Overlay = ({ label, onClose, style, children }) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={label}
    supportedOrientations={ORIENTATIONS}
    onRequestClose={onClose}
  >
    <GestureHandlerRootView style={tw`flex-1 bg-black/40`}>
      <KeyboardAvoidingView behavior="padding" style={tw`flex-1`}>
        <View style={[tw`flex-1 items-center`, style]}>
          <View
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
            style={tw`absolute inset-0`}
          />
          {children}
        </View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  </Modal>
);

export default Overlay;
