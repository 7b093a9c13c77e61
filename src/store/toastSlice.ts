import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ToastMessage {
  text: string;
  isError?: boolean;
}

const initialState: { message: ToastMessage | null } = { message: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    showToast: (_state, { payload }: PayloadAction<ToastMessage>) => ({
      message: payload,
    }),
    hideToast: () => initialState,
  },
  selectors: { selectToastMessage: state => state.message },
});

export const { showToast, hideToast } = toastSlice.actions;
export const { selectToastMessage } = toastSlice.selectors;
