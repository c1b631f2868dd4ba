import { NAMEPLATE_FIELDS } from '@sightglass/domain/records/equipment';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import tw from 'twrnc';
import Card from '../../components/Card.jsx';
import Chip from '../../components/Chip.jsx';
import FieldRow from '../../components/FieldRow.jsx';
import FormField from '../../components/FormField.jsx';
import { NAMEPLATE_LABELS } from './nameplateLabels.js';

const IDENTITY_FIELDS = ['manufacturer', 'model', 'serial'];

const NameplateField = ({ form, reading, name, style, ...props }) => {
  const value = useWatch({ control: form.control, name });
  const readValue = reading?.[name];
  const nextField = NAMEPLATE_FIELDS[NAMEPLATE_FIELDS.indexOf(name) + 1];
  const isUnreadable =
    readValue === '' && !value && IDENTITY_FIELDS.includes(name);
  return (
    <View style={[tw`gap-2`, style]}>
      <FormField
        control={form.control}
        name={name}
        label={NAMEPLATE_LABELS[name]}
        autoCapitalize="characters"
        autoCorrect={false}
        {...(nextField && {
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => form.setFocus(nextField),
        })}
        {...props}
        {...(isUnreadable && { hint: 'Not readable in the photo' })}
      />
      {Boolean(readValue) && readValue !== value.trim() && (
        <Chip
          label={`Use “${readValue}” from the photo`}
          icon="text-recognition"
          tone="primary"
          onPress={() => form.setValue(name, readValue)}
        />
      )}
    </View>
  );
};

/** @param {object | null} reading what the model read from the photo */
const NameplateFields = ({ form, reading }) => {
  const renderField = (name, props) => (
    <NameplateField form={form} reading={reading} name={name} {...props} />
  );
  const halfWidth = { style: tw`flex-1` };
  return (
    <>
      <Card>
        <FieldRow>
          {renderField('manufacturer', { autoCapitalize: 'words' })}
          {renderField('model', { hint: 'Needed to find the manual' })}
        </FieldRow>
        {renderField('serial')}
      </Card>
      <Card title="Ratings, if printed">
        <View style={tw`flex-row gap-3`}>
          {renderField('voltage', halfWidth)}
          {renderField('phase', halfWidth)}
        </View>
        <View style={tw`flex-row gap-3`}>
          {renderField('refrigerant', halfWidth)}
          {renderField('charge', { ...halfWidth, autoCapitalize: 'none' })}
        </View>
      </Card>
    </>
  );
};

export default NameplateFields;
