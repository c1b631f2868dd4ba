import { useAuth } from '../context/AuthContext.jsx';
import { useConfirm } from '../context/ConfirmContext.jsx';
import { useTheme } from '../context/ThemeContext.jsx';
import { useUnsentCounts } from '../hooks/useUnsentCounts.js';
import { formatCount } from '../utils/formatting.js';
import Button from './Button.jsx';

const SignOutButton = () => {
  const { signOut } = useAuth();
  const { fill, accent } = useTheme().tones.danger;
  const requestConfirmation = useConfirm();
  const { pendingCount } = useUnsentCounts();

  const confirmSignOut = async () => {
    const unsentText =
      pendingCount > 0
        ? `${formatCount(pendingCount, 'unsent change')} will stay on this tablet until you sign in again. `
        : '';
    const message = `${unsentText}Signing back in needs a connection.`;
    if (
      await requestConfirmation({
        title: 'Sign out?',
        message,
        confirmLabel: 'Sign out',
        icon: 'logout',
        isDestructive: true,
      })
    ) {
      await signOut();
    }
  };

  return (
    <Button
      label="Sign out"
      icon="logout"
      variant="destructiveText"
      onPress={confirmSignOut}
      style={{ backgroundColor: fill, borderColor: `${accent}55` }}
    />
  );
};

export default SignOutButton;
