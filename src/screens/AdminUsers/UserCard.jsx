import { View } from 'react-native';
import tw from 'twrnc';
import Chip from '../../components/Chip.jsx';
import ConfirmedButton from '../../components/ConfirmedButton.jsx';
import ListCard from '../../components/ListCard.jsx';
import RoleChip from '../../components/RoleChip.jsx';
import { useAuth } from '../../context/AuthContext.jsx';
import { useServerChange } from '../../hooks/useServerResource.js';

const STATUS_CHIPS = {
  active: { label: 'Active', tone: 'success' },
  invited: { label: 'Invited', tone: 'orange' },
  suspended: { label: 'Suspended', tone: 'danger' },
};

// The change that is offered for each current status and role.
const USER_CHANGES = {
  active: {
    label: 'Suspend',
    patch: { status: 'suspended' },
    formatTitle: name => `Suspend ${name}?`,
    message:
      'They are signed out at once and cannot sign in. Their jobs are kept.',
    icon: 'account-lock-outline',
    isDestructive: true,
  },
  suspended: {
    label: 'Reactivate',
    patch: { status: 'active' },
    formatTitle: name => `Reactivate ${name}?`,
    message: 'They can sign in with their passkey again.',
    icon: 'account-check-outline',
  },
  technician: {
    label: 'Make admin',
    patch: { role: 'admin' },
    formatTitle: name => `Make ${name} an admin?`,
    message:
      'Admins invite and suspend people, and manage manuals and the parts catalog.',
    icon: 'shield-account-outline',
  },
  admin: {
    label: 'Make technician',
    patch: { role: 'technician' },
    formatTitle: name => `Make ${name} a technician?`,
    message:
      'They lose the admin screens, and the invitations that they issued expire.',
    icon: 'account-hard-hat-outline',
  },
};

const UserCard = ({ user: { id, name, email, role, status } }) => {
  const { user: signedInUser, updateUser } = useAuth();
  const sendChange = useServerChange();

  const renderChange = ({ label, patch, formatTitle, ...dialog }) => (
    <ConfirmedButton
      key={label}
      label={label}
      dialog={{ ...dialog, title: formatTitle(name) }}
      onConfirm={() =>
        sendChange('patch', `/users/${id}`, patch).then(() =>
          updateUser({ id, ...patch }),
        )
      }
    />
  );

  return (
    <View testID="user-card">
      <ListCard
        icon="account-outline"
        tone={STATUS_CHIPS[status].tone}
        title={name}
        subtitle={email}
        trailingText={id === signedInUser.id && 'You'}
        actions={
          status !== 'invited' &&
          [USER_CHANGES[status], USER_CHANGES[role]].map(renderChange)
        }
      >
        <View style={tw`flex-row flex-wrap gap-2`}>
          <Chip {...STATUS_CHIPS[status]} />
          <RoleChip role={role} />
        </View>
      </ListCard>
    </View>
  );
};

export default UserCard;
