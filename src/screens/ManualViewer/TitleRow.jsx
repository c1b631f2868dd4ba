import { View } from 'react-native';
import tw from 'twrnc';
import AppText from '../../components/AppText.jsx';
import IconButton from '../../components/IconButton.jsx';

/** `actions` holds IconButton props. */
const TitleRow = ({ title, actions, style }) => (
  <View style={[tw`flex-row items-center pl-4 pr-1`, style]}>
    <AppText
      role="heading"
      variant="strong"
      numberOfLines={1}
      style={tw`flex-1`}
    >
      {title}
    </AppText>
    {actions.map(action => (
      <IconButton key={action.label} {...action} />
    ))}
  </View>
);

export default TitleRow;
