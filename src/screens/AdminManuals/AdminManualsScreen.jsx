import { useIsFocused } from '@react-navigation/native';
import ResourceState from '../../components/ResourceState.jsx';
import Screen from '../../components/Screen.jsx';
import { useManualLibrary } from '../../hooks/useManualLibrary.js';
import { useServerResource } from '../../hooks/useServerResource.js';
import AdminManualList from './AdminManualList.jsx';

const AdminManualsScreen = () => {
  // A drawer screen stays mounted; ending the subscriptions while it is hidden refetches both lists on return.
  const isHidden = !useIsFocused();
  const library = useManualLibrary({
    includesUnavailable: true,
    skipsRefresh: isHidden,
  });
  const requests = useServerResource('/manual-requests', {
    isCached: true,
    skip: isHidden,
  });
  return (
    <Screen title="Admin – Manual library">
      <ResourceState resource={library}>
        {manuals => (
          <AdminManualList
            library={manuals}
            requests={requests.data?.items ?? []}
          />
        )}
      </ResourceState>
    </Screen>
  );
};

export default AdminManualsScreen;
