import { View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext.jsx';
import AppText from './AppText.jsx';
import IconTile from './IconTile.jsx';
import Touchable from './Touchable.jsx';

/** A list row with a coloured edge. `children` sit below the subtitle; controls go in `actions`, outside the pressable area. */
const ListCard = ({
  icon,
  tone = 'primary',
  title,
  subtitle,
  trailingText,
  onPress,
  actions,
  children,
  style,
  ...props
}) => {
  const { styles, tones } = useTheme();
  const Content = onPress ? Touchable : View;
  return (
    <View style={[styles.card, tw`p-0 overflow-hidden`, style]}>
      <View
        style={[
          tw`absolute left-0 top-0 bottom-0 w-1`,
          { backgroundColor: tones[tone].accent },
        ]}
      />
      <Content onPress={onPress} style={tw`flex-row gap-3 p-4 pl-5`} {...props}>
        <IconTile icon={icon} tone={tone} isRound />
        <View style={tw`flex-1 gap-2`}>
          <View>
            <View style={tw`flex-row items-start gap-3`}>
              <AppText variant="heading" style={tw`flex-1`}>
                {title}
              </AppText>
              {trailingText ? (
                <AppText variant="caption" color="muted" style={tw`mt-0.5`}>
                  {trailingText}
                </AppText>
              ) : null}
            </View>
            {subtitle ? <AppText color="muted">{subtitle}</AppText> : null}
          </View>
          {children}
        </View>
      </Content>
      {actions && (
        <View style={tw`flex-row flex-wrap justify-end gap-2 px-4 pb-4`}>
          {actions}
        </View>
      )}
    </View>
  );
};

export default ListCard;
