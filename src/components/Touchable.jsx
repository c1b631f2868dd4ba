import { Pressable } from 'react-native';
import tw from 'twrnc';

/** The base of every control: at least 48 by 48, and dimmed while pressed or disabled. */
const Touchable = ({ style, role = 'button', disabled = false, ...props }) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [
      tw`min-h-12 min-w-12`,
      style,
      pressed && tw`opacity-70`,
      disabled && tw`opacity-50`,
    ]}
    {...props}
  />
);

export default Touchable;
