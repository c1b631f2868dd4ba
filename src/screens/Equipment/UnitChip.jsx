import { formatEquipmentName } from '@sightglass/domain/records/equipment';
import Chip from '../../components/Chip.jsx';
import { useJob } from '../../context/JobContext.js';

/** Names the unit that a record is about, in a job that has several. */
const UnitChip = ({ equipmentId }) => {
  const { equipment } = useJob();
  const unit =
    equipment.length > 1 && equipment.find(({ id }) => id === equipmentId);
  return unit ? <Chip label={formatEquipmentName(unit)} icon="hvac" /> : null;
};

export default UnitChip;
