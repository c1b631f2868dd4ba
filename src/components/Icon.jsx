import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '../context/ThemeContext.jsx';

/** A decorative Material Design icon. `color` is a theme colour name or a literal colour. */
const Icon = ({ name, size = 22, color = 'text', style }) => {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
};

export default Icon;
