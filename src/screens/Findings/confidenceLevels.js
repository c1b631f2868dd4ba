export const CONFIDENCE_LEVELS = [
  { value: 'low', label: 'Low', tone: 'warning' },
  { value: 'medium', label: 'Medium', tone: 'primary' },
  { value: 'high', label: 'High', tone: 'success' },
];
