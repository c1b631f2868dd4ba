import { formatUnitPrice } from '@sightglass/domain/money';
import { View } from 'react-native';
import tw from 'twrnc';
import AppText from '../../components/AppText.jsx';
import { useSettings } from '../../hooks/useSettings.js';
import { formatDay } from '../../utils/formatting.js';

function formatStock(stock) {
  if (stock === null) {
    return 'Stock unknown';
  }
  return stock > 0
    ? `${stock.toLocaleString('en-US')} in stock`
    : 'Out of stock';
}

/** One supplier's stock, price and price date. It fills the row that contains it. */
const OfferDetails = ({ offer: { supplier, stock, price, priceDate } }) => {
  const { currency } = useSettings().settings;
  return (
    <View style={tw`flex-1`}>
      <View style={tw`flex-row gap-3`}>
        <AppText variant="strong" style={tw`flex-1`}>
          {supplier}
        </AppText>
        <AppText variant="heading">{formatUnitPrice(price, currency)}</AppText>
      </View>
      <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
        <AppText variant="caption" color={stock === 0 ? 'error' : 'text'}>
          {formatStock(stock)}
        </AppText>
        <AppText variant="caption" color="muted">
          Price date: {formatDay(priceDate)}
        </AppText>
      </View>
    </View>
  );
};

export default OfferDetails;
