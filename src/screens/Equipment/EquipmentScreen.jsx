import { useState } from 'react';
import DeletedState from '../../components/DeletedState.jsx';
import LoadingState from '../../components/LoadingState.jsx';
import Screen from '../../components/Screen.jsx';
import { useRecord } from '../../hooks/useRecords.js';
import ConfirmedUnit from './ConfirmedUnit.jsx';
import EquipmentForm from './EquipmentForm.jsx';

/** Route parameters: `jobId`, and `equipmentId` to edit a unit. */
const EquipmentScreen = ({ route }) => {
  const { jobId, equipmentId } = route.params;
  const [saved, setSaved] = useState({
    unitId: equipmentId,
    isConfirmed: false,
  });
  const { record: unit, isLoading } = useRecord('equipment', saved.unitId);

  function renderContent() {
    if (isLoading) {
      return <LoadingState />;
    }
    if (saved.unitId && !unit) {
      return <DeletedState title="This unit was removed" />;
    }
    return saved.isConfirmed ? (
      <ConfirmedUnit
        unit={unit}
        onEdit={() => setSaved({ ...saved, isConfirmed: false })}
      />
    ) : (
      <EquipmentForm
        jobId={jobId}
        unit={unit}
        onConfirm={unitId => setSaved({ unitId, isConfirmed: true })}
      />
    );
  }

  return (
    <Screen title={equipmentId ? 'Edit equipment' : 'Equipment capture'}>
      {renderContent()}
    </Screen>
  );
};

export default EquipmentScreen;
