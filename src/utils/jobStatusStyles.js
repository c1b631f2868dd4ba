import { GRADIENTS } from './themeStyles.js';

export const JOB_STATUS_STYLES = {
  open: {
    label: 'Open',
    tone: 'primary',
    gradient: GRADIENTS.primary,
    icon: 'clipboard-text-outline',
  },
  diagnosing: {
    label: 'Diagnosing',
    tone: 'orange',
    gradient: GRADIENTS.warning,
    icon: 'gauge',
  },
  estimated: {
    label: 'Estimated',
    tone: 'violet',
    gradient: GRADIENTS.violet,
    icon: 'file-document-outline',
  },
  closed: {
    label: 'Closed',
    tone: 'success',
    gradient: GRADIENTS.success,
    icon: 'check-circle-outline',
  },
};
