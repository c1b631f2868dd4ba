import { View } from 'react-native';
import tw from 'twrnc';
import AppText from '../../components/AppText.jsx';
import { useTheme } from '../../context/ThemeContext.jsx';
import { listTotalRows } from './estimateText.js';

/** Subtotal, tax and total, one below the other or, with `isInline`, side by side. */
const EstimateTotals = ({ estimate, isInline = false, style }) => {
  const { styles } = useTheme();
  return (
    <View
      style={[
        isInline ? tw`flex-row flex-wrap justify-between gap-x-5` : tw`gap-2`,
        style,
      ]}
    >
      {listTotalRows(estimate).map(({ name, label, text }) => {
        const isTotal = name === 'total';
        return (
          <View
            key={name}
            style={
              !isInline && [
                tw`flex-row flex-wrap justify-between items-center gap-x-3`,
                isTotal && [styles.border, tw`border-t pt-2`],
              ]
            }
          >
            <AppText
              variant={isInline ? 'caption' : 'body'}
              color={isTotal ? 'text' : 'muted'}
            >
              {label}
            </AppText>
            <AppText
              testID={`estimate-${name}`}
              variant={isTotal ? 'title' : 'strong'}
            >
              {text}
            </AppText>
          </View>
        );
      })}
    </View>
  );
};

export default EstimateTotals;
