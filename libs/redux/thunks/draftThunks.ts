import {
  getPrefilledDraftId,
  NEW_DRAFT_ID,
  readDraft,
  writeDraft,
} from '../../core/chat/chatStorage';
import { draftChanged } from '../reducers/chatSlice';
import type { AppThunk } from '../store';

/** Fills an empty draft from storage. */
export function loadDraft(draftId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const text = await readDraft(storage, draftId).catch(() => null);
    const { chat, profile } = getState();
    // The profile is null if "Delete all my data" ran during the read.
    if (text && !chat.drafts[draftId] && profile.profile) {
      dispatch(draftChanged({ draftId, text }));
    }
  };
}

/** Returns the draft ID under which `prefilledText` can be edited without replacing a saved draft. */
export function choosePrefilledDraftId(
  prefilledText: string,
): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const prefilledId = getPrefilledDraftId(prefilledText);
    await Promise.all(
      [NEW_DRAFT_ID, prefilledId].map(id => dispatch(loadDraft(id))),
    );
    return !getState().chat.drafts[prefilledId] &&
      dispatch(canRestoreDraft(NEW_DRAFT_ID, prefilledText))
      ? NEW_DRAFT_ID
      : prefilledId;
  };
}

/** Each draft has its own storage key, so that a keystroke writes nothing else. */
export function saveDraft(
  draftId: string,
  text: string,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { storage }) => {
    dispatch(draftChanged({ draftId, text }));
    return writeDraft(storage, draftId, text);
  };
}

/** Whether `text` can become the draft without replacing other typed text. */
export function canRestoreDraft(
  draftId: string,
  text: string,
): AppThunk<boolean> {
  return (_dispatch, getState) =>
    ['', text].includes(getState().chat.drafts[draftId]?.trim() ?? '');
}
