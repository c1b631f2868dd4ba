import { View } from 'react-native';
import tw from 'twrnc';
import AppText from '../../components/AppText.jsx';
import Touchable from '../../components/Touchable.jsx';

/** A segmented control that stays legible over a camera preview. `options`: `[{value, label}]`. */
const CameraChoices = ({ label, options, value, onChange }) => (
  <View
    role="radiogroup"
    aria-label={label}
    style={tw`flex-row flex-wrap justify-center p-1 rounded-[28px] bg-black/70`}
  >
    {options.map(option => (
      <Touchable
        key={option.value}
        role="radio"
        aria-checked={option.value === value}
        onPress={() => onChange(option.value)}
        style={tw.style(
          'px-4 items-center justify-center rounded-full',
          option.value === value && 'bg-white',
        )}
      >
        <AppText
          variant="strong"
          color={option.value === value ? 'black' : 'white'}
        >
          {option.label}
        </AppText>
      </Touchable>
    ))}
  </View>
);

export default CameraChoices;
