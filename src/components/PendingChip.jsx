import Chip from './Chip.jsx';

/** Marks a record that the server does not have yet. */
const PendingChip = ({ record }) =>
  record.isPending ? (
    <Chip label="Pending" icon="cloud-upload-outline" />
  ) : null;

export default PendingChip;
