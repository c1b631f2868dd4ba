import { View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext.jsx';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

/** A status label with a dot or `icon`. With `onPress` it is a control of full touch size. */
const Chip = ({
  label,
  tone = 'neutral',
  icon,
  isSelected = false,
  onPress,
  style,
  ...props
}) => {
  const { accent, fill, text } = useTheme().tones[tone];
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[
        tw.style(
          'flex-row items-center self-start gap-2 rounded-full max-w-full',
          onPress ? 'px-4 py-1.5' : 'px-3 py-1',
          isSelected ? 'border-2' : 'border',
        ),
        { backgroundColor: fill, borderColor: accent },
        style,
      ]}
      {...props}
    >
      {icon ? (
        <Icon name={icon} size={16} color={text} />
      ) : (
        <View style={[tw`w-2 h-2 rounded-full`, { backgroundColor: accent }]} />
      )}
      <AppText variant="label" color={text} style={tw`shrink`}>
        {label}
      </AppText>
    </Container>
  );
};

export default Chip;
