import { Pressable } from 'react-native';

/** Interrupts the assistant on any tap that no control takes. A ScrollView needs its own area inside it to scroll. */
const InterruptArea = ({ session, ...props }) => (
  <Pressable
    accessible={false}
    tabIndex={-1}
    onPress={session.interrupt}
    {...props}
  />
);

export default InterruptArea;
