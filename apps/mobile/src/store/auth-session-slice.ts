import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

interface AuthSessionState {
  token: string | null;
  /** True from the server's rejection of the token until the next sign-in or sign-out. */
  isExpired: boolean;
}

const initialState: AuthSessionState = { token: null, isExpired: false };

export const authSessionSlice = createSlice({
  name: "authSession",
  initialState,
  reducers: {
    startAuthSession: (_state, action: PayloadAction<string>) => ({
      token: action.payload,
      isExpired: false,
    }),
    expireAuthSession: () => ({ token: null, isExpired: true }),
    endAuthSession: () => initialState,
  },
});

export const { startAuthSession, expireAuthSession, endAuthSession } = authSessionSlice.actions;
