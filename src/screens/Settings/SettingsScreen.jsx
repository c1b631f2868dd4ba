import Screen from '../../components/Screen.jsx';
import ScrollColumn from '../../components/ScrollColumn.jsx';
import SignOutButton from '../../components/SignOutButton.jsx';
import CompanyCard from './CompanyCard.jsx';
import PreferencesCard from './PreferencesCard.jsx';
import ProfileCard from './ProfileCard.jsx';
import StorageCard from './StorageCard.jsx';
import TabletsCard from './TabletsCard.jsx';

const SettingsScreen = () => (
  <Screen title="Settings">
    <ScrollColumn>
      <ProfileCard />
      <PreferencesCard />
      <CompanyCard />
      <TabletsCard />
      <StorageCard />
      <SignOutButton />
    </ScrollColumn>
  </Screen>
);

export default SettingsScreen;
