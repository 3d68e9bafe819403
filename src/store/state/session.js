import { createSlice } from '@reduxjs/toolkit';

// `status` is starting, signedOut, signedIn or failed. `notice` says why the
// practitioner was signed out, and `problem` why the phone's storage failed.
const initialState = {
  status: 'starting',
  account: null,
  practice: null,
  notice: null,
  // The address to offer again, where a sign-in ended by itself.
  lastEmail: null,
  problem: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload }) => ({
      ...initialState,
      ...payload,
      status: 'signedIn',
    }),
    signedOut: (_state, { payload }) => ({
      ...initialState,
      ...payload,
      status: 'signedOut',
    }),
    startFailed: (_state, { payload }) => ({
      ...initialState,
      status: 'failed',
      problem: payload,
    }),
    practiceRead(state, { payload }) {
      state.practice = payload;
    },
  },
});

export const { signedIn, signedOut, startFailed, practiceRead } =
  sessionSlice.actions;
