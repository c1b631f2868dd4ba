import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import tw from 'twrnc';
import AppText from '../../components/AppText.jsx';
import Icon from '../../components/Icon.jsx';
import { TEXT_STYLES, THEMES } from '../../utils/themeStyles.js';

const { colors, tones } = THEMES.light;

/** A react-hook-form field in white, for the teal panel. */
const UnderlinedField = ({ control, name, label, icon, ...inputProps }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <View>
      <AppText variant="label" color="white">
        {label}
      </AppText>
      <View style={tw`justify-center`}>
        <Icon name={icon} color="white" style={tw`absolute left-1`} />
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          autoCorrect={false}
          enterKeyHint="go"
          placeholderTextColor={`${colors.white}C0`}
          selectionColor={tones.success.accent}
          cursorColor={colors.white}
          style={[
            tw`min-h-13 pl-10 pr-1 text-white border-b-2 border-white`,
            TEXT_STYLES.body,
          ]}
          {...inputProps}
        />
      </View>
      {fieldState.error && (
        <View
          style={[
            tw`mt-2 px-3 py-2 rounded-lg`,
            { backgroundColor: tones.danger.fill },
          ]}
        >
          <AppText role="alert" variant="caption" color={tones.danger.text}>
            {fieldState.error.message}
          </AppText>
        </View>
      )}
    </View>
  );
};

export default UnderlinedField;
