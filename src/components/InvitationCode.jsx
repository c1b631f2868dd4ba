import tw from 'twrnc';
import { formatDayAndTime } from '../utils/formatting.js';
import AppText from './AppText.jsx';
import Card from './Card.jsx';

const InvitationCode = ({ invitation: { code, expiresAt } }) => (
  <Card style={tw`items-center gap-1 py-5`}>
    <AppText
      testID="invitation-code"
      variant="display"
      selectable
      style={tw`tracking-[1px] text-center`}
    >
      {code}
    </AppText>
    <AppText variant="caption" color="muted" style={tw`text-center`}>
      {`Works once · Expires ${formatDayAndTime(expiresAt)}`}
    </AppText>
  </Card>
);

export default InvitationCode;
