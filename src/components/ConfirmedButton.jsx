import { useConfirm } from '../context/ConfirmContext.jsx';
import Button from './Button.jsx';

/** A Button that calls `onConfirm` after the user confirms `dialog`, which holds ConfirmDialog props. */
const ConfirmedButton = ({ label, dialog, onConfirm, ...props }) => {
  const requestConfirmation = useConfirm();
  return (
    <Button
      label={label}
      variant={dialog.isDestructive ? 'destructiveText' : 'secondary'}
      onPress={async () =>
        (await requestConfirmation({ confirmLabel: label, ...dialog })) &&
        onConfirm()
      }
      {...props}
    />
  );
};

export default ConfirmedButton;
