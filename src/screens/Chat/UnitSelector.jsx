import { useState } from 'react';
import Chip from '../../components/Chip.jsx';
import ChoiceChips from '../../components/ChoiceChips.jsx';
import Sheet from '../../components/Sheet.jsx';
import { useJob } from '../../context/JobContext.js';
import { formatUnitLabel } from './unitLabels.js';

/** Shows and changes which of a job's several units the next question is about. */
const UnitSelector = () => {
  const { equipment, selectedUnit, selectUnit } = useJob();
  const [isOpen, setIsOpen] = useState(false);

  function chooseUnit(id) {
    selectUnit(id);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        label={`Asking about ${formatUnitLabel(selectedUnit, equipment)}`}
        tone="primary"
        icon="swap-horizontal"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Which unit?" onClose={() => setIsOpen(false)}>
          <ChoiceChips
            label="Ask about"
            options={equipment.map(unit => ({
              value: unit.id,
              label: formatUnitLabel(unit, equipment),
            }))}
            value={selectedUnit.id}
            onChange={chooseUnit}
          />
        </Sheet>
      )}
    </>
  );
};

export default UnitSelector;
