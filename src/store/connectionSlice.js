import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true },
  reducers: {
    setIsOnline(state, action) {
      state.isOnline = action.payload;
    },
  },
  selectors: { selectIsOnline: state => state.isOnline },
});

export const { setIsOnline } = connectionSlice.actions;
export const { selectIsOnline } = connectionSlice.selectors;
