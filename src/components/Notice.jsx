import { View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext.jsx';
import AppText from './AppText.jsx';
import Button from './Button.jsx';
import Icon from './Icon.jsx';

/** An inline message. `action` holds Button props. */
const Notice = ({
  tone = 'warning',
  icon = 'alert-outline',
  title,
  message,
  action,
  style,
  children,
}) => {
  const { accent, fill, text } = useTheme().tones[tone];
  return (
    <View
      style={[
        tw`flex-row flex-wrap items-center justify-end gap-3 p-3 border-l-4 rounded-lg`,
        { backgroundColor: fill, borderColor: accent },
        style,
      ]}
    >
      <View style={tw`flex-row gap-3 grow shrink basis-52`}>
        <Icon name={icon} color={text} />
        <View aria-live="polite" style={tw`flex-1 gap-1`}>
          {title ? (
            <AppText variant="strong" color={text}>
              {title}
            </AppText>
          ) : null}
          {message ? <AppText color={text}>{message}</AppText> : null}
          {children}
        </View>
      </View>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
};

export default Notice;
