import { isSameRequest } from '@fairlead/domain/quotations/portalUrls';
import type { QuoteDraft, QuoteRequest } from '@fairlead/domain/quotations/quoteDraft';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { AppThunk } from '../../store/types';
import { deleteDraft, recordHandOff, selectDrafts, setDraft } from './quotationSlice';

interface QuoteDrafts {
  drafts: QuoteDraft[];
  saveDraft: (request: QuoteRequest, editedDraftId?: string) => QuoteDraft;
  duplicateDraft: (draft: QuoteDraft) => QuoteDraft;
  deleteDraft: (draftId: string) => void;
  recordHandOff: (draftId: string) => void;
}

function createDraft(request: QuoteRequest): AppThunk<QuoteDraft> {
  return (dispatch, _getState, { createId }) => {
    const createdAt = new Date().toISOString();
    const draft = { ...request, id: createId(), createdAt, handedOffAt: undefined };
    dispatch(setDraft(draft));
    return draft;
  };
}

/** Idempotent, so a double tap makes one draft. An edit removes the draft's hand-off time. */
function saveDraft(request: QuoteRequest, editedDraftId?: string): AppThunk<QuoteDraft> {
  return (dispatch, getState) => {
    const drafts = selectDrafts(getState());
    const existingDraft =
      drafts.find(({ id }) => id === editedDraftId) ??
      drafts.find((draft) => isSameRequest(draft, request));
    if (!existingDraft) return dispatch(createDraft(request));
    if (isSameRequest(existingDraft, request)) return existingDraft;

    const updatedDraft = { ...request, id: existingDraft.id, createdAt: existingDraft.createdAt };
    dispatch(setDraft(updatedDraft));
    return updatedDraft;
  };
}

export function useQuoteDrafts(): QuoteDrafts {
  const dispatch = useAppDispatch();
  return {
    drafts: useAppSelector(selectDrafts),
    saveDraft: (request, editedDraftId) => dispatch(saveDraft(request, editedDraftId)),
    duplicateDraft: (draft) => dispatch(createDraft(draft)),
    deleteDraft: (draftId) => dispatch(deleteDraft(draftId)),
    recordHandOff: (draftId) =>
      dispatch(recordHandOff({ draftId, handedOffAt: new Date().toISOString() })),
  };
}
