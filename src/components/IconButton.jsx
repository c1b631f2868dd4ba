import tw from 'twrnc';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

const IconButton = ({
  icon,
  label,
  color,
  size = 24,
  onPress,
  style,
  ...props
}) => {
  const [runAction] = useAsyncAction(onPress);
  return (
    <Touchable
      aria-label={label}
      onPress={() => runAction()}
      style={[tw`items-center justify-center rounded-full`, style]}
      {...props}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
};

export default IconButton;
