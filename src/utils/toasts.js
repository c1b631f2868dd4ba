import Toast from 'react-native-toast-message';

/** @param {'success' | 'info' | 'error'} [type] */
export const showToast = (message, type = 'success') =>
  Toast.show({
    type,
    text1: message,
    visibilityTime: type === 'error' ? 6000 : 3000,
  });

export const showErrorToast = error => showToast(error.message, 'error');
