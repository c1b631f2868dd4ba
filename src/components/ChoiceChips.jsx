import { View } from 'react-native';
import tw from 'twrnc';
import Chip from './Chip.jsx';
import FieldFrame from './FieldFrame.jsx';

/** A single choice among `options`: `[{value, label}]`. */
const ChoiceChips = ({ options, value, onChange, ...frameProps }) => (
  <FieldFrame {...frameProps}>
    <View
      role="radiogroup"
      aria-label={frameProps.label}
      style={tw`flex-row flex-wrap gap-2`}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Chip
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            icon={isSelected ? 'check' : undefined}
            tone={isSelected ? 'primary' : 'neutral'}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </View>
  </FieldFrame>
);

export default ChoiceChips;
