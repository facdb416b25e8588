import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { StoredFile } from '../../core/services';
import {
  catalogSchema,
  getNewestCatalog,
  type Track,
  type TrackCatalog,
} from '../../core/tracks/catalog';
import { parseTrackId } from '../../core/tracks/downloadFileName';
import type { SlicePersistence } from '../persistence/persistSlice';

const storedStateSchema = z.object({
  /** Null until the server has a catalog that is newer than the bundled one. */
  fetchedCatalog: catalogSchema.nullable(),
});

type StoredState = z.infer<typeof storedStateSchema>;

interface LibraryState extends StoredState {
  /** By track ID. The downloads directory is the source of truth, and is listed at launch. */
  downloads: Partial<Record<string, StoredFile>>;
  /** Fractions of the running downloads, by track ID. */
  downloadProgress: Partial<Record<string, number>>;
}

const initialState: LibraryState = {
  fetchedCatalog: null,
  downloads: {},
  downloadProgress: {},
};

function getTracks(state: LibraryState): Track[] {
  return getNewestCatalog(state.fetchedCatalog).tracks;
}

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    catalogReplaced(state, { payload }: PayloadAction<TrackCatalog>) {
      state.fetchedCatalog = payload;
    },
    downloadsAdded(state, { payload: files }: PayloadAction<StoredFile[]>) {
      for (const file of files) {
        state.downloads[parseTrackId(file.fileName)] = file;
      }
    },
    downloadProgressed(
      state,
      { payload }: PayloadAction<{ trackId: string; fraction: number }>,
    ) {
      state.downloadProgress[payload.trackId] = payload.fraction;
    },
    downloadEnded(state, { payload: trackId }: PayloadAction<string>) {
      delete state.downloadProgress[trackId];
    },
    downloadDeleted(state, { payload: trackId }: PayloadAction<string>) {
      delete state.downloads[trackId];
    },
  },
  selectors: {
    selectTracks: getTracks,
    selectTrack: (state, trackId: string) =>
      getTracks(state).find(({ id }) => id === trackId),
  },
});

export const libraryPersistence: SlicePersistence = {
  version: 1,
  schema: storedStateSchema,
};
export const {
  catalogReplaced,
  downloadsAdded,
  downloadProgressed,
  downloadEnded,
  downloadDeleted,
} = librarySlice.actions;
export const { selectTracks, selectTrack } = librarySlice.selectors;
