import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import ChatTab from '../screens/Chat/ChatTab.jsx';
import EstimatesTab from '../screens/Estimates/EstimatesTab.jsx';
import FindingsTab from '../screens/Findings/FindingsTab.jsx';
import AssistantButton from '../components/AssistantButton.jsx';
import PartsTab from '../screens/Parts/PartsTab.jsx';
import PhotosTab from '../screens/Photos/PhotosTab.jsx';
import RepairPlansTab from '../screens/RepairPlans/RepairPlansTab.jsx';
import FocusedScene from './FocusedScene.jsx';
import JobTabBar from './JobTabBar.jsx';

const Tab = createBottomTabNavigator();

const TABS = [
  {
    name: 'Chat',
    component: ChatTab,
    label: 'Chat',
    icon: 'message-text-outline',
  },
  {
    name: 'Photos',
    component: PhotosTab,
    label: 'Photos',
    icon: 'image-multiple-outline',
    collection: 'photos',
  },
  {
    name: 'Findings',
    component: FindingsTab,
    label: 'Findings',
    icon: 'clipboard-check-outline',
    collection: 'findings',
  },
  {
    name: 'RepairPlans',
    component: RepairPlansTab,
    label: 'Repair plans',
    shortLabel: 'Plans',
    icon: 'format-list-checks',
    collection: 'plans',
  },
  {
    name: 'Parts',
    component: PartsTab,
    label: 'Parts',
    icon: 'nut',
    collection: 'parts',
  },
  {
    name: 'Estimates',
    component: EstimatesTab,
    label: 'Estimates',
    icon: 'file-document-outline',
    collection: 'estimates',
  },
];

const renderScene = ({ route, navigation, children }) => (
  <FocusedScene>
    {children}
    {route.name !== 'Chat' && (
      <AssistantButton onPress={() => navigation.navigate('Chat')} />
    )}
  </FocusedScene>
);

const JobTabs = () => (
  <Tab.Navigator
    backBehavior="none"
    tabBar={props => <JobTabBar tabs={TABS} {...props} />}
    screenLayout={renderScene}
    screenOptions={{ headerShown: false }}
  >
    {TABS.map(({ name, component }) => (
      <Tab.Screen key={name} name={name} component={component} />
    ))}
  </Tab.Navigator>
);

export default memo(JobTabs);
