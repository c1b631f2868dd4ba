import FindingScreen from './FindingScreen.jsx';

export const FINDING_SCREENS = [{ name: 'Finding', component: FindingScreen }];
