import { quoteDraftSchema, type QuoteDraft } from '@fairlead/domain/quotations/quoteDraft';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StoreModule } from '../../store/types';

interface QuotationState {
  drafts: Record<string, QuoteDraft>;
}

declare module '../../store/types' {
  interface RootState {
    quotation: QuotationState;
  }
}

const initialState: QuotationState = { drafts: {} };

const slice = createSlice({
  name: 'quotation',
  initialState,
  reducers: {
    setDraft(state, { payload: draft }: PayloadAction<QuoteDraft>) {
      state.drafts[draft.id] = draft;
    },
    recordHandOff(state, { payload }: PayloadAction<{ draftId: string; handedOffAt: string }>) {
      const draft = state.drafts[payload.draftId];
      if (draft) draft.handedOffAt = payload.handedOffAt;
    },
    deleteDraft(state, { payload: draftId }: PayloadAction<string>) {
      delete state.drafts[draftId];
    },
  },
  selectors: {
    /** Newest first. */
    selectDrafts: createSelector([(state: QuotationState) => state.drafts], (drafts) =>
      Object.values(drafts).sort(
        (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
      ),
    ),
  },
});

export const { setDraft, recordHandOff, deleteDraft } = slice.actions;
export const { selectDrafts } = slice.selectors;

export const quotationModule: StoreModule = {
  slice,
  storedFields: { drafts: { schema: quoteDraftSchema, isCollection: true } },
};
