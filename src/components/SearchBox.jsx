import { LIMITS } from '@sightglass/domain/limits';
import { TextInput, View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext.jsx';
import Icon from './Icon.jsx';
import IconButton from './IconButton.jsx';

const SearchBox = ({
  label,
  placeholder = label,
  value,
  onChangeText,
  style,
  ...inputProps
}) => {
  const { styles, colors } = useTheme();
  return (
    <View style={[tw`justify-center`, style]}>
      <TextInput
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChangeText}
        maxLength={LIMITS.searchLength}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[
          styles.input,
          tw`min-h-[50px] rounded-xl pl-11`,
          value && tw`pr-12`,
        ]}
        {...inputProps}
      />
      <Icon name="magnify" color="muted" style={tw`absolute left-3`} />
      {value ? (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="muted"
          size={20}
          onPress={() => onChangeText('')}
          style={tw`absolute right-0`}
        />
      ) : null}
    </View>
  );
};

export default SearchBox;
