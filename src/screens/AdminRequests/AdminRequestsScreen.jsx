import { useState } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import Button from '../../components/Button.jsx';
import ChoiceChips from '../../components/ChoiceChips.jsx';
import PagedServerList from '../../components/PagedServerList.jsx';
import Screen from '../../components/Screen.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import { useServerPage } from '../../hooks/useServerPage.js';
import InvitationCard from './InvitationCard.jsx';
import InvitationSheet from './InvitationSheet.jsx';
import RequestCard from './RequestCard.jsx';

const LISTS = {
  '/access-requests': {
    ItemCard: RequestCard,
    emptyState: {
      icon: 'account-check-outline',
      title: 'No pending requests',
      hint: 'People who request access from the Sign-in screen appear here.',
    },
  },
  '/invitations': {
    ItemCard: InvitationCard,
    emptyState: {
      icon: 'email-outline',
      title: 'No open invitations',
      hint: 'People you approve or invite stay here until their first sign-in.',
    },
  },
};

function useListOption(path, title) {
  const count = useServerPage(path).data?.totalCount;
  return { value: path, label: count ? `${title} (${count})` : title };
}

const AdminRequestsScreen = () => {
  const { isCompact } = useLayout();
  const [path, setPath] = useState('/access-requests');
  const [sheet, setSheet] = useState(null);
  const options = [
    useListOption('/access-requests', 'Pending'),
    useListOption('/invitations', 'Invited'),
  ];
  const { ItemCard, emptyState } = LISTS[path];
  const showInvitation = invitation => setSheet({ invitation });

  return (
    <Screen title="Admin – Requests">
      <View style={tw`flex-row flex-wrap justify-between gap-3 p-4`}>
        <ChoiceChips options={options} value={path} onChange={setPath} />
        <Button
          label="Invite by e-mail"
          style={isCompact && tw`grow`}
          icon="account-plus-outline"
          onPress={() => showInvitation(null)}
        />
      </View>
      <PagedServerList
        key={path}
        path={path}
        emptyState={emptyState}
        renderItem={item => <ItemCard item={item} onInvited={showInvitation} />}
      />
      {sheet && (
        <InvitationSheet
          invitation={sheet.invitation}
          onInvited={showInvitation}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
};

export default AdminRequestsScreen;
