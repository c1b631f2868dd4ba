import { Children } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';

/** Puts short fields side by side, and stacks them where they do not fit. */
const FieldRow = ({ children }) => (
  <View style={tw`flex-row flex-wrap gap-3`}>
    {Children.map(
      children,
      child => child && <View style={tw`grow shrink basis-52`}>{child}</View>,
    )}
  </View>
);

export default FieldRow;
