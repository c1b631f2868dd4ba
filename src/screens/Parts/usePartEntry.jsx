import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLayout } from '../../hooks/useLayout.js';
import PartFormSheet from './PartFormSheet.jsx';

/** Returns Button props for the two ways to add a part without the assistant, and the sheet that one of them opens. */
export function usePartEntry(origin) {
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return {
    entryActions: [
      {
        label: 'Search catalog',
        icon: isCompact ? undefined : 'magnify',
        variant: 'secondary',
        onPress: () => navigation.navigate('CatalogSearch', { origin }),
      },
      {
        label: 'Enter manually',
        icon: isCompact ? undefined : 'pencil-plus-outline',
        variant: 'secondary',
        onPress: () => setIsSheetOpen(true),
      },
    ],
    entrySheet: isSheetOpen && (
      <PartFormSheet origin={origin} onClose={() => setIsSheetOpen(false)} />
    ),
  };
}
