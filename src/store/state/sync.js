import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './session.js';

const initialState = {
  online: true,
  // idle, syncing, retrying or paused; `failure` says why for the last two.
  phase: 'idle',
  failure: null,
  queue: { waiting: 0, refused: 0 },
  lastSyncedAt: null,
  // Whether the first download has brought enough to work with.
  ready: false,
  // From 0 to 1 while history is still arriving, and otherwise null.
  progress: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncChanged: (state, { payload }) => Object.assign(state, payload),
  },
  extraReducers: builder =>
    builder.addCase(signedOut, ({ online }) => ({ ...initialState, online })),
});

export const { syncChanged } = syncSlice.actions;
