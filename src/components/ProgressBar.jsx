import { View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext.jsx';

const ProgressBar = ({ label, fraction, tone = 'primary' }) => {
  const { colors, tones } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[
        tw`h-2 rounded-full overflow-hidden`,
        { backgroundColor: colors.border },
      ]}
    >
      <View
        style={[
          tw`h-full rounded-full`,
          { width: `${percent}%`, backgroundColor: tones[tone].accent },
        ]}
      />
    </View>
  );
};

export default ProgressBar;
