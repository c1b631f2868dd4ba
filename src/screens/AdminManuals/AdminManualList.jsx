import { normalizeSearchText } from '@sightglass/domain/jobSearch';
import { formatEquipmentName } from '@sightglass/domain/records/equipment';
import { useState } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import Button from '../../components/Button.jsx';
import CardList from '../../components/CardList.jsx';
import ChoiceChips from '../../components/ChoiceChips.jsx';
import LibrarySearchBox from '../../components/LibrarySearchBox.jsx';
import NoManualsState from '../../components/NoManualsState.jsx';
import { useLibrarySearch } from '../../hooks/useManualLibrary.js';
import AdminManualCard from './AdminManualCard.jsx';
import EditManualSheet from './EditManualSheet.jsx';
import ManualRequestCard from './ManualRequestCard.jsx';
import UploadManualSheet from './UploadManualSheet.jsx';

const FILTERS = {
  library: {
    label: 'Library',
    emptyState: {
      hint: 'Upload a service manual, and answers about its models will cite it.',
    },
  },
  requested: {
    label: 'Requested',
    emptyState: {
      icon: 'book-plus-outline',
      title: 'No requested manuals',
      hint: 'Technicians can request one from a unit that has no manual.',
    },
  },
  archived: {
    label: 'Archived',
    emptyState: {
      icon: 'archive-outline',
      title: 'No archived manuals',
      hint: 'An archived manual is not matched to units, but its citations still open.',
    },
  },
};

const AdminManualList = ({ library, requests }) => {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('library');
  const [upload, setUpload] = useState(null);
  const [editedManual, setEditedManual] = useState(null);
  const manuals = useLibrarySearch(library, query);
  const itemsByFilter = {
    library: manuals.filter(manual => !manual.archivedAt),
    requested: requests.filter(request =>
      normalizeSearchText(formatEquipmentName(request)).includes(
        normalizeSearchText(query),
      ),
    ),
    archived: manuals.filter(manual => manual.archivedAt),
  };

  const clearFilters = () => {
    setQuery('');
    setFilter('library');
  };
  const renderItem = ({ item }) =>
    filter === 'requested' ? (
      <ManualRequestCard
        request={item}
        onUpload={() => setUpload({ request: item })}
      />
    ) : (
      <AdminManualCard manual={item} onEdit={setEditedManual} />
    );

  return (
    <>
      <CardList
        data={itemsByFilter[filter]}
        renderItem={renderItem}
        ListHeaderComponent={
          <View style={tw`gap-3`}>
            <View style={tw`flex-row flex-wrap gap-3`}>
              <LibrarySearchBox
                value={query}
                onChangeText={setQuery}
                style={tw`grow-[100] basis-72`}
              />
              <Button
                label="Upload manual"
                icon="upload"
                onPress={() => setUpload({})}
                style={tw`grow`}
              />
            </View>
            <ChoiceChips
              options={Object.entries(FILTERS).map(([value, { label }]) => ({
                value,
                label: `${label} ${itemsByFilter[value].length}`,
              }))}
              value={filter}
              onChange={setFilter}
            />
          </View>
        }
        ListEmptyComponent={
          <NoManualsState
            query={query}
            onClear={clearFilters}
            {...FILTERS[filter].emptyState}
          />
        }
      />
      {upload && (
        <UploadManualSheet
          library={library}
          request={upload.request}
          onClose={() => setUpload(null)}
          onUploaded={() => {
            setUpload(null);
            clearFilters();
          }}
        />
      )}
      {editedManual && (
        <EditManualSheet
          manual={editedManual}
          onClose={() => setEditedManual(null)}
        />
      )}
    </>
  );
};

export default AdminManualList;
