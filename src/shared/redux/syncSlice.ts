import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { INITIAL_SYNC_STATUS, type SyncStatus } from '../../services/sync/SyncScheduler';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: INITIAL_SYNC_STATUS,
  reducers: {
    setSyncStatus: (_, { payload }: PayloadAction<SyncStatus>) => payload,
  },
  selectors: {
    selectIsOffline: status => !status.isConnected || status.errorCode === 'unreachable',
  },
});

export const { setSyncStatus } = syncSlice.actions;
export const { selectIsOffline } = syncSlice.selectors;
