import { JOB_STATUS_STYLES } from '../utils/jobStatusStyles.js';
import Chip from './Chip.jsx';

const JobStatusChip = ({ status }) => (
  <Chip
    label={JOB_STATUS_STYLES[status].label}
    tone={JOB_STATUS_STYLES[status].tone}
  />
);

export default JobStatusChip;
