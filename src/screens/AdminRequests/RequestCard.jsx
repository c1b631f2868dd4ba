import { TRADE_LABELS } from '@sightglass/domain/access';
import { View } from 'react-native';
import tw from 'twrnc';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Chip from '../../components/Chip.jsx';
import ConfirmedButton from '../../components/ConfirmedButton.jsx';
import ListCard from '../../components/ListCard.jsx';
import { useServerChange } from '../../hooks/useServerResource.js';
import { formatDay } from '../../utils/formatting.js';

const RequestCard = ({
  item: { id, name, email, company, trade, note, createdAt },
  onInvited,
}) => {
  const sendChange = useServerChange();
  const sendDecision = decision =>
    sendChange('post', `/access-requests/${id}/${decision}`);
  return (
    <View testID="request-card">
      <ListCard
        icon="account-clock-outline"
        tone="orange"
        title={name}
        subtitle={`${company}\n${email}`}
        trailingText={formatDay(createdAt)}
        actions={
          <>
            <ConfirmedButton
              label="Decline"
              dialog={{
                title: `Decline ${name}?`,
                message:
                  'They are not notified. You can still invite them later.',
                icon: 'account-cancel-outline',
                isDestructive: true,
              }}
              onConfirm={() => sendDecision('decline')}
            />
            <Button
              label="Approve"
              icon="check"
              onPress={() => sendDecision('approve').then(onInvited)}
            />
          </>
        }
      >
        <View style={tw`flex-row flex-wrap gap-2`}>
          <Chip label="Pending" tone="orange" />
          <Chip label={TRADE_LABELS[trade]} icon="wrench-outline" />
        </View>
        {note && <AppText>{note}</AppText>}
      </ListCard>
    </View>
  );
};

export default RequestCard;
