import { useController } from 'react-hook-form';
import ChoiceChips from './ChoiceChips.jsx';

/** ChoiceChips bound to the field `name` of a react-hook-form. `labels` maps each value to its label. */
const FormChoice = ({ control, name, labels, ...props }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceChips
      options={Object.entries(labels).map(([value, label]) => ({
        value,
        label,
      }))}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
};

export default FormChoice;
