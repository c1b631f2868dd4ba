import { View } from 'react-native';
import tw from 'twrnc';
import AppText from './AppText.jsx';

/** The label above a form control and the error or hint below it. */
const FieldFrame = ({
  label,
  isRequired = false,
  error,
  hint,
  style,
  children,
}) => (
  <View style={[tw`gap-1.5`, style]}>
    {label && (
      <AppText variant="label">
        {label}
        {isRequired && (
          <AppText variant="label" color="error">
            {' '}
            *
          </AppText>
        )}
      </AppText>
    )}
    {children}
    {error ? (
      <AppText role="alert" variant="caption" color="error">
        {error}
      </AppText>
    ) : null}
    {hint && !error ? (
      <AppText variant="caption" color="muted">
        {hint}
      </AppText>
    ) : null}
  </View>
);

export default FieldFrame;
