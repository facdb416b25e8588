import { createAction } from '@reduxjs/toolkit';

/** Whole `seconds` of one track that were played on the civil `date`, since the previous action. */
export const listeningRecorded = createAction<{
  date: string;
  trackId: string;
  seconds: number;
}>('listeningRecorded');
