import { useState } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import AppText from '../../../components/AppText.jsx';
import Button from '../../../components/Button.jsx';
import Card from '../../../components/Card.jsx';
import IconTile from '../../../components/IconTile.jsx';
import Screen from '../../../components/Screen.jsx';
import ScrollColumn from '../../../components/ScrollColumn.jsx';
import { useLayout } from '../../../hooks/useLayout.js';
import { showErrorToast } from '../../../utils/toasts.js';
import { useEstimateDelivery } from '../useEstimateDelivery.js';
import EstimateDocument from './EstimateDocument.jsx';
import SigningCard from './SigningCard.jsx';

const OutcomeCard = ({ estimate, onShare, onDone }) => (
  <Card style={tw`py-6`}>
    <View style={tw`items-center gap-2`}>
      {estimate.signerName && (
        <>
          <IconTile icon="check" tone="success" size={80} isRound />
          <AppText role="heading" variant="title" style={tw`text-center`}>
            Thank you, {estimate.signerName}
          </AppText>
        </>
      )}
      <AppText color="muted">This estimate is {estimate.status}.</AppText>
    </View>
    <Button label="Share a copy" icon="export-variant" onPress={onShare} />
    <Button label="Done" variant="secondary" onPress={onDone} />
  </Card>
);

/** Shows a snapshot, not the live record, so that no synchronized change alters what the customer is signing. */
const CustomerViewScreen = ({ route, navigation }) => {
  const { isWide } = useLayout();
  const delivery = useEstimateDelivery();
  const [estimate, setEstimate] = useState(route.params.estimate);
  const canSign = !estimate.signerName && estimate.status !== 'declined';

  async function signEstimate(signature) {
    const signed = await delivery.saveOutcome(estimate, {
      ...signature,
      status: 'accepted',
    });
    setEstimate(
      (await delivery.archivePdf(signed).catch(showErrorToast)) ?? signed,
    );
  }

  return (
    <Screen title="Your estimate" hasSyncBanner={false}>
      <ScrollColumn contentStyle={isWide && tw`max-w-320 flex-row items-start`}>
        <View style={isWide && tw`flex-1`}>
          <EstimateDocument estimate={estimate} />
        </View>
        <View style={isWide && tw`w-2/5`}>
          {canSign ? (
            <SigningCard estimate={estimate} onSign={signEstimate} />
          ) : (
            <OutcomeCard
              estimate={estimate}
              onShare={() => delivery.shareEstimate(estimate)}
              onDone={() => navigation.pop()}
            />
          )}
        </View>
      </ScrollColumn>
    </Screen>
  );
};

export default CustomerViewScreen;
