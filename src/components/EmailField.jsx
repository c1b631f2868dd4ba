import FormField from './FormField.jsx';

/** The required `email` field of a react-hook-form. */
const EmailField = props => (
  <FormField
    name="email"
    label="Work e-mail"
    isRequired
    inputMode="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);

export default EmailField;
