import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** An expired session has a `userId` but no `token`, so the viewer's stored tickets stay readable. */
export type SessionState = { userId: string | null; token: string | null };

const initialState: SessionState = { userId: null, token: null };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    setSession: (_state, action: PayloadAction<SessionState>) => action.payload,
    expireSession: (state) => ({ ...state, token: null }),
    /** Slices with private data reset on this action, in their `extraReducers`. */
    clearSession: () => initialState,
  },
});

export const { setSession, expireSession, clearSession } = sessionSlice.actions;
