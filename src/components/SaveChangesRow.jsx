import { View } from 'react-native';
import tw from 'twrnc';
import Button from './Button.jsx';

/** The save and discard buttons of a `useSyncedForm` form. `onCancel` closes a form that can be closed. */
const SaveChangesRow = ({ form, label, onCancel }) => (
  <View style={tw`flex-row flex-wrap justify-end gap-2`}>
    {(form.hasChanges || onCancel) && (
      <Button
        label={form.hasChanges ? 'Discard' : 'Cancel'}
        variant="text"
        onPress={onCancel ?? form.discardChanges}
      />
    )}
    <Button
      label={label}
      icon="check"
      disabled={!form.hasChanges}
      onPress={form.submitChanges}
    />
  </View>
);

export default SaveChangesRow;
