import { companyPatchSchema } from '@sightglass/domain/settings';
import { useWatch } from 'react-hook-form';
import tw from 'twrnc';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { showToast } from '../../utils/toasts.js';
import DraftNotice from '../DraftNotice.jsx';
import FieldRow from '../FieldRow.jsx';
import FormField from '../FormField.jsx';
import SaveChangesRow from '../SaveChangesRow.jsx';
import Letterhead from './Letterhead.jsx';
import LogoField from './LogoField.jsx';

const toFormValues = (details, fallbacks) =>
  Object.fromEntries(
    Object.keys(companyPatchSchema.shape).map(field => [
      field,
      details[field] || fallbacks?.[field] || '',
    ]),
  );

/** Edits company `details` below a live preview. A blank field shows its value in `fallbacks`. */
const CompanyForm = ({ draftKey, details, fallbacks, onSave, onCancel }) => {
  const form = useDraftForm(
    draftKey,
    companyPatchSchema,
    toFormValues(details),
  );
  const saveChanges = async changes => {
    await onSave(changes);
    showToast('Company details saved');
  };
  const { control } = form;
  const getFieldProps = name => ({
    control,
    name,
    placeholder: fallbacks?.[name] ?? undefined,
  });
  return (
    <>
      <DraftNotice form={form} />
      <Letterhead company={toFormValues(useWatch({ control }), fallbacks)} />
      <FormField
        label="Company name"
        autoCapitalize="words"
        {...getFieldProps('name')}
      />
      <FormField
        label="Address"
        multiline
        inputStyle={tw`min-h-20`}
        {...getFieldProps('address')}
      />
      <FieldRow>
        <FormField label="Phone" inputMode="tel" {...getFieldProps('phone')} />
        <FormField
          label="Licence number"
          autoCapitalize="characters"
          autoCorrect={false}
          {...getFieldProps('licenceNumber')}
        />
      </FieldRow>
      <LogoField control={control} />
      <FormField
        label="Terms"
        hint="Printed at the end of each estimate"
        multiline
        {...getFieldProps('terms')}
      />
      <SaveChangesRow
        form={form}
        label="Save details"
        onSave={saveChanges}
        onCancel={onCancel}
      />
    </>
  );
};

export default CompanyForm;
