import { View } from 'react-native';
import tw from 'twrnc';
import Button from './Button.jsx';

/** The save and discard buttons of a `useDraftForm` form. `onCancel` closes a form that can be closed. */
const SaveChangesRow = ({ form, label, onSave, onCancel }) => (
  <View style={tw`flex-row flex-wrap justify-end gap-2`}>
    {(form.hasChanges || onCancel) && (
      <Button
        label={form.hasChanges ? 'Discard' : 'Cancel'}
        variant="text"
        onPress={() => {
          form.discardDraft();
          onCancel?.();
        }}
      />
    )}
    <Button
      label={label}
      icon="check"
      disabled={!form.hasChanges}
      onPress={form.submit((values, changedValues) => onSave(changedValues))}
    />
  </View>
);

export default SaveChangesRow;
