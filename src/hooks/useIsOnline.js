import { useSelector } from 'react-redux';
import { selectIsOnline } from '../store/connectionSlice.js';

/** Returns whether the last request reached our server. */
export const useIsOnline = () => useSelector(selectIsOnline);
