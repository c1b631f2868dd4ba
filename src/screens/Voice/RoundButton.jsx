import { View } from 'react-native';
import tw from 'twrnc';
import AppText from '../../components/AppText.jsx';
import Icon from '../../components/Icon.jsx';
import Touchable from '../../components/Touchable.jsx';
import { useTheme } from '../../context/ThemeContext.jsx';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useLayout } from '../../hooks/useLayout.js';

/** A call control for gloved hands, on a dark background. */
const RoundButton = ({ icon, label, isDestructive, onPress, ...props }) => {
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const [runAction] = useAsyncAction(onPress);
  const size = isCompact ? 76 : 96;
  return (
    <Touchable
      aria-label={label}
      onPress={() => runAction()}
      style={tw`self-center items-center gap-1.5`}
      {...props}
    >
      <View
        style={[
          tw`items-center justify-center rounded-full border-2 border-white/70 bg-white/20`,
          { width: size, height: size },
          isDestructive && { backgroundColor: colors.dangerFill },
        ]}
      >
        <Icon name={icon} size={size / 2.2} color="white" />
      </View>
      <AppText variant="strong" color="white">
        {label}
      </AppText>
    </Touchable>
  );
};

export default RoundButton;
