import { View } from 'react-native';

const Gradient = ({ colors, isDiagonal = false, style, children }) => {
  const backgroundImage = `linear-gradient(to bottom${isDiagonal ? ' right' : ''}, ${colors.join(', ')})`;
  return <View style={[style, { backgroundImage }]}>{children}</View>;
};

export default Gradient;
