import { readDraft, writeDraft } from '../../core/chat/chatStorage';
import { draftChanged } from '../reducers/chatSlice';
import type { AppThunk } from '../store';

/** Fills an empty draft from storage, or else with `defaultText`, which is not stored until it is edited. */
export function loadDraft(
  draftId: string,
  defaultText = '',
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const storedText = await readDraft(storage, draftId).catch(() => null);
    const text = storedText || defaultText;
    const { chat, profile } = getState();
    // The profile is null if "Delete all my data" ran during the read.
    if (text && !chat.drafts[draftId] && profile.profile) {
      dispatch(draftChanged({ draftId, text }));
    }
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
