import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import tw from 'twrnc';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

// LinearGradient is a legacy component, which iOS would inset by its padding. So a View does the layout.
const Gradient = ({ colors, isDiagonal = false, style, children }) => (
  <View style={[tw`overflow-hidden`, style]}>
    <LinearGradient
      colors={colors}
      style={StyleSheet.absoluteFill}
      {...(isDiagonal && DIAGONAL)}
    />
    {children}
  </View>
);

export default Gradient;
