import CatalogSearchScreen from './CatalogSearchScreen.jsx';
import PartIdentificationScreen from './PartIdentificationScreen.jsx';

export const PART_SCREENS = [
  { name: 'PartIdentification', component: PartIdentificationScreen },
  { name: 'CatalogSearch', component: CatalogSearchScreen },
];
