import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { saveUserValue, selectUserValue } from '../store/userValuesSlice.js';
import { showErrorToast } from '../utils/toasts.js';

/** Like `useState`, for a draft or setting that survives restarts and is private to the user. Null means unset. */
export function useUserValue(key) {
  const dispatch = useDispatch();
  const value = useSelector(state => selectUserValue(state, key));
  const setValue = useCallback(
    update => dispatch(saveUserValue(key, update)).catch(showErrorToast),
    [dispatch, key],
  );
  return [value, setValue];
}
