import { View } from 'react-native';
import tw from 'twrnc';
import AppText from './AppText.jsx';
import Button from './Button.jsx';
import Icon from './Icon.jsx';

/** Says why there is nothing to show and what to do next. `action` holds Button props. */
const EmptyState = ({ icon, title, hint, action, children }) => (
  <View style={tw`grow items-center justify-center gap-2 p-6`}>
    <Icon name={icon} size={64} color="inputBorder" />
    <AppText role="heading" variant="title" style={tw`text-center`}>
      {title}
    </AppText>
    {hint ? (
      <AppText color="muted" style={tw`text-center max-w-96`}>
        {hint}
      </AppText>
    ) : null}
    {action && <Button style={tw`mt-3 px-6`} {...action} />}
    {children}
  </View>
);

export default EmptyState;
