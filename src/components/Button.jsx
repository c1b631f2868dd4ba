import { ActivityIndicator, View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext.jsx';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

// Theme colour names.
const VARIANTS = {
  primary: { fill: 'primary', border: 'primary', text: 'white' },
  secondary: { fill: 'card', border: 'inputBorder', text: 'text' },
  destructive: { fill: 'dangerFill', border: 'dangerFill', text: 'white' },
  inverse: { fill: 'white', border: 'white', text: 'teal' },
  text: { text: 'link' },
  destructiveText: { text: 'error' },
};

/** While a promise returned by `onPress` is pending, a spinner replaces the label; a rejection is shown as a toast. */
const Button = ({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  onPress,
  style,
  ...props
}) => {
  const { colors } = useTheme();
  const [runAction, isRunning] = useAsyncAction(onPress);
  const { fill, border, text } = VARIANTS[variant];
  const showsSpinner = isBusy || isRunning;
  return (
    <Touchable
      aria-label={label}
      aria-busy={showsSpinner}
      onPress={() => !isBusy && runAction()}
      style={[
        tw`py-2.5 px-4 rounded-xl border border-transparent justify-center`,
        fill && { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      <View
        style={tw.style(
          'flex-row items-center justify-center gap-2',
          showsSpinner && 'opacity-0',
        )}
      >
        {icon && <Icon name={icon} size={20} color={text} />}
        <AppText variant="strong" color={text} style={tw`shrink text-center`}>
          {label}
        </AppText>
      </View>
      {showsSpinner && (
        <ActivityIndicator
          aria-hidden
          color={colors[text]}
          style={tw`absolute inset-0`}
        />
      )}
    </Touchable>
  );
};

export default Button;
