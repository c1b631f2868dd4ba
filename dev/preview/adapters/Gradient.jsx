import { View } from 'react-native';

const Gradient = ({ colors, isDiagonal = false, style, ...props }) => {
  const backgroundImage = `linear-gradient(to bottom${isDiagonal ? ' right' : ''}, ${colors.join(', ')})`;
  return <View style={[style, { backgroundImage }]} {...props} />;
};

export default Gradient;
