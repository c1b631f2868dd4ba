import { View } from 'react-native';
import tw from 'twrnc';
import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import IconButton from '../../components/IconButton.jsx';
import IconTile from '../../components/IconTile.jsx';
import { useConfirm } from '../../context/ConfirmContext.jsx';
import { useServerChange } from '../../hooks/useServerResource.js';
import { formatCount, formatDayAndTime } from '../../utils/formatting.js';

const SupplierCard = ({ supplier: { name, partCount, importedAt } }) => {
  const requestConfirmation = useConfirm();
  const sendChange = useServerChange();
  const partCountText = formatCount(partCount, 'part');

  const removeSupplier = async () =>
    (await requestConfirmation({
      title: `Remove ${name}?`,
      message: `This takes ${partCountText} out of the catalog. Jobs and estimates keep their prices.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    })) &&
    sendChange('delete', `/catalog/suppliers?name=${encodeURIComponent(name)}`);

  return (
    <Card testID="supplier-card" style={tw`flex-row items-center pr-2`}>
      <IconTile icon="truck-outline" tone="violet" isRound />
      <View style={tw`flex-1`}>
        <AppText variant="heading">{name}</AppText>
        <AppText>{partCountText}</AppText>
        <AppText variant="caption" color="muted">
          Last import: {formatDayAndTime(importedAt)}
        </AppText>
      </View>
      <IconButton
        icon="trash-can-outline"
        label={`Remove ${name}`}
        color="error"
        onPress={removeSupplier}
      />
    </Card>
  );
};

export default SupplierCard;
