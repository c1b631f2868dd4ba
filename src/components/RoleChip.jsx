import { ROLE_LABELS } from '@sightglass/domain/access';
import Chip from './Chip.jsx';

const ROLE_STYLES = {
  technician: { icon: 'account-hard-hat-outline', tone: 'primary' },
  admin: { icon: 'shield-account-outline', tone: 'violet' },
};

const RoleChip = ({ role }) => (
  <Chip label={ROLE_LABELS[role]} {...ROLE_STYLES[role]} />
);

export default RoleChip;
