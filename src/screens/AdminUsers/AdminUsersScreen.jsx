import { useState } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import ChoiceChips from '../../components/ChoiceChips.jsx';
import PagedServerList from '../../components/PagedServerList.jsx';
import Screen from '../../components/Screen.jsx';
import SearchBox from '../../components/SearchBox.jsx';
import AuditEventCard from './AuditEventCard.jsx';
import UserCard from './UserCard.jsx';

const LIST_OPTIONS = [
  { value: 'users', label: 'People' },
  { value: 'audit', label: 'Audit list' },
];

const AdminUsersScreen = () => {
  const [listName, setListName] = useState('users');
  const [query, setQuery] = useState('');
  return (
    <Screen title="Admin – Users">
      <View style={tw`flex-row flex-wrap items-center gap-3 p-4`}>
        <ChoiceChips
          options={LIST_OPTIONS}
          value={listName}
          onChange={setListName}
        />
        {listName === 'users' && (
          <SearchBox
            label="Search users"
            placeholder="Name or e-mail"
            value={query}
            onChangeText={setQuery}
            style={tw`grow basis-64`}
          />
        )}
      </View>
      {listName === 'users' ? (
        <PagedServerList
          key={query}
          path="/users"
          query={query}
          renderItem={user => <UserCard user={user} />}
          emptyState={{
            icon: 'magnify-close',
            title: 'No matching users',
            hint: 'Try part of a name or an e-mail.',
          }}
        />
      ) : (
        <PagedServerList
          path="/audit-events"
          renderItem={event => <AuditEventCard event={event} />}
          emptyState={{
            icon: 'clipboard-text-clock-outline',
            title: 'Nothing recorded yet',
            hint: 'Approvals, invitations, suspensions and role changes appear here.',
          }}
        />
      )}
    </Screen>
  );
};

export default AdminUsersScreen;
