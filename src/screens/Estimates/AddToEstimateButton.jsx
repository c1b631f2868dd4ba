import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Sheet from '../../components/Sheet.jsx';
import TextField from '../../components/TextField.jsx';
import { useRecords } from '../../hooks/useRecords.js';
import { useSettings } from '../../hooks/useSettings.js';
import { showToast } from '../../utils/toasts.js';
import { buildRow, parseRow } from './editor/draftForm.js';
import { hasPartLine, useEstimateDrafts } from './useEstimateDrafts.js';

const PriceSheet = ({ unpricedLine, currency, onSubmit, onClose }) => {
  const [unitPrice, setUnitPrice] = useState('');
  const { line, errors } = parseRow({ ...buildRow(unpricedLine), unitPrice });
  return (
    <Sheet
      title="Enter a price"
      onClose={onClose}
      footer={
        <Button
          label="Add to estimate"
          disabled={Boolean(errors)}
          onPress={() => onSubmit(line)}
        />
      }
    >
      <AppText>{unpricedLine.description} has no price yet.</AppText>
      <TextField
        label={`Price for the customer (${currency})`}
        hint="It goes on the estimate as typed."
        inputMode="decimal"
        autoFocus
        value={unitPrice}
        error={unitPrice ? errors?.unitPrice : undefined}
        onChangeText={setUnitPrice}
      />
    </Sheet>
  );
};

/** Adds `part` to the job's newest draft, or starts one. Once the draft has the part, the button opens it. */
const AddToEstimateButton = ({ part, ...buttonProps }) => {
  const navigation = useNavigation();
  const { settings } = useSettings();
  const { addToDraft, buildPartLine } = useEstimateDrafts();
  const { records, isLoading } = useRecords('estimates', part.jobId, {
    isNewestFirst: true,
  });
  const [isAskingPrice, setIsAskingPrice] = useState(false);
  const estimate = records.find(({ status }) => status === 'draft');
  const partLine = buildPartLine(part);

  async function addLine(line) {
    const { number } = await addToDraft({
      jobId: part.jobId,
      estimate,
      lines: [line],
    });
    setIsAskingPrice(false);
    showToast(`Added to ${number ?? 'the estimate'}`);
  }

  if (estimate && hasPartLine(estimate, part)) {
    return (
      <Button
        {...buttonProps}
        label="Open estimate"
        icon="file-document-check-outline"
        variant="secondary"
        onPress={() =>
          navigation.navigate('Estimate', { estimateId: estimate.id })
        }
      />
    );
  }
  return (
    <>
      <Button
        label="Add to estimate"
        icon="file-document-plus-outline"
        disabled={isLoading}
        onPress={() =>
          partLine.unitPrice === null
            ? setIsAskingPrice(true)
            : addLine(partLine)
        }
        {...buttonProps}
      />
      {isAskingPrice && (
        <PriceSheet
          unpricedLine={partLine}
          currency={estimate?.currency ?? settings.currency}
          onSubmit={addLine}
          onClose={() => setIsAskingPrice(false)}
        />
      )}
    </>
  );
};

export default AddToEstimateButton;
