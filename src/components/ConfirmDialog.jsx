import { View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext.jsx';
import AppText from './AppText.jsx';
import Button from './Button.jsx';
import IconTile from './IconTile.jsx';
import Overlay from './Overlay.jsx';

const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  icon = isDestructive ? 'trash-can-outline' : 'help',
  onAnswer,
}) => (
  <Overlay
    label={title}
    onClose={() => onAnswer(false)}
    style={tw`justify-center p-5`}
  >
    <View
      style={[
        useTheme().styles.card,
        tw`w-full max-w-104 rounded-[28px] p-6 items-center gap-3`,
      ]}
    >
      <IconTile
        icon={icon}
        tone={isDestructive ? 'danger' : 'primary'}
        size={80}
        isRound
      />
      <AppText role="heading" variant="title" style={tw`text-center`}>
        {title}
      </AppText>
      <AppText color="muted" style={tw`text-center`}>
        {message}
      </AppText>
      <View style={tw`flex-row self-stretch gap-3 mt-2`}>
        <Button
          label={cancelLabel}
          variant="secondary"
          onPress={() => onAnswer(false)}
          style={tw`flex-1`}
        />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => onAnswer(true)}
          style={tw`flex-1`}
        />
      </View>
    </View>
  </Overlay>
);

export default ConfirmDialog;
