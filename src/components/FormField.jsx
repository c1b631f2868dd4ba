import { useController } from 'react-hook-form';
import TextField from './TextField.jsx';

/** A TextField bound to the field `name` of a react-hook-form. */
const FormField = ({ control, name, ...props }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
};

export default FormField;
