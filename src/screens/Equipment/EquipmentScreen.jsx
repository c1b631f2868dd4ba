import { useState } from 'react';
import EmptyState from '../../components/EmptyState.jsx';
import LoadingState from '../../components/LoadingState.jsx';
import Screen from '../../components/Screen.jsx';
import { useRecord } from '../../hooks/useRecords.js';
import ConfirmedUnit from './ConfirmedUnit.jsx';
import EquipmentForm from './EquipmentForm.jsx';

/** Route parameters: `jobId`, and `equipmentId` to edit a unit. */
const EquipmentScreen = ({ route, navigation }) => {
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
      return (
        <EmptyState
          icon="trash-can-outline"
          title="This unit was removed"
          action={{ label: 'Back to job', onPress: navigation.goBack }}
        />
      );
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
