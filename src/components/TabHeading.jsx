import { View } from 'react-native';
import tw from 'twrnc';
import AppText from './AppText.jsx';
import Button from './Button.jsx';

/** The first row of a job tab. `actions` holds Button props. */
const TabHeading = ({ title, count, actions = [] }) => (
  <View style={tw`flex-row flex-wrap items-center gap-2`}>
    <AppText role="heading" variant="title" style={tw`grow`}>
      {title} <AppText color="muted">{count}</AppText>
    </AppText>
    {actions.map(
      action => action.element ?? <Button key={action.label} {...action} />,
    )}
  </View>
);

export default TabHeading;
