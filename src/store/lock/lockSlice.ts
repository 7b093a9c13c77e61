import { createSlice } from '@reduxjs/toolkit';

export const lockSlice = createSlice({
  name: 'lock',
  initialState: { isLocked: false },
  reducers: {},
  selectors: {
    /** True while the unlock screen or the privacy screen covers the app. */
    selectIsContentHidden: state => state.isLocked,
  },
});

export const { selectIsContentHidden } = lockSlice.selectors;
