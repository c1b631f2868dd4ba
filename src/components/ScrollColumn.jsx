import { ScrollView } from 'react-native';
import tw from 'twrnc';

/** A centred, scrolling column for forms and settings. */
const ScrollColumn = ({ contentStyle, ...props }) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[
      tw`w-full max-w-180 self-center grow p-4 gap-4`,
      contentStyle,
    ]}
    {...props}
  />
);

export default ScrollColumn;
