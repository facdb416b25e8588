import { createAction } from '@reduxjs/toolkit';

/** Whole `seconds` of audio that were played on the civil `date`, since the previous action. */
export const listeningRecorded = createAction<{
  date: string;
  seconds: number;
}>('listeningRecorded');
