import CustomerViewScreen from './customer/CustomerViewScreen.jsx';
import EstimateScreen from './EstimateScreen.jsx';

export const ESTIMATE_SCREENS = [
  { name: 'Estimate', component: EstimateScreen },
  {
    name: 'CustomerView',
    component: CustomerViewScreen,
    // A pen stroke must not start iOS's swipe back.
    options: { gestureEnabled: false },
  },
];
