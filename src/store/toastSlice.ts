import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type Toast = { message: string; tone: "success" | "error" };

const initialState: { current: Toast | null } = { current: null };

export const toastSlice = createSlice({
  name: "toast",
  initialState,
  reducers: {
    showToast: (_state, action: PayloadAction<Toast>) => ({ current: action.payload }),
    hideToast: () => initialState,
  },
});

export const { showToast, hideToast } = toastSlice.actions;
