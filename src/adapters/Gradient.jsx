import LinearGradient from 'react-native-linear-gradient';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

const Gradient = ({ isDiagonal = false, ...props }) => (
  <LinearGradient {...(isDiagonal && DIAGONAL)} {...props} />
);

export default Gradient;
