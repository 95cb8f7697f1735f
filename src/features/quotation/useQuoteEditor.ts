import type { QuoteDraft, QuoteRequest } from '@fairlead/domain/quotations/quoteDraft';
import {
  createEmptyFormValues,
  createQuoteFormSchema,
  toFormValues,
  type QuoteFormValues,
} from '@fairlead/domain/quotations/quoteForm';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import { getDeviceToday } from '../../utils/dateFormat';
import { useQuoteDrafts } from './useQuoteDrafts';

const PREFILL_FIELDS = ['origin', 'destination', 'readyDate'] as const;

export type QuoteForm = UseFormReturn<QuoteFormValues, unknown, QuoteRequest>;
export type PrefillValues = Partial<Pick<QuoteFormValues, (typeof PREFILL_FIELDS)[number]>>;

export interface QuoteEditor {
  form: QuoteForm;
  /** The reopened draft that saving updates. Without one, saving adds a draft. */
  editedDraft?: QuoteDraft;
  /** Set while the user is asked whether unsaved input may be replaced. */
  pendingReplacement?: () => void;
  cancelReplacement: () => void;
  saveRequest: (request: QuoteRequest) => QuoteDraft;
  startNewQuote: () => void;
  openDraft: (draft: QuoteDraft) => void;
  openDuplicate: (draft: QuoteDraft) => void;
  prefillForm: (values: PrefillValues) => void;
}

/** Reads the date on each validation, because the screen can stay mounted past midnight. */
const resolveQuoteForm: Resolver<QuoteFormValues, unknown, QuoteRequest> = (...resolverArguments) =>
  zodResolver(createQuoteFormSchema(getDeviceToday()))(...resolverArguments);

function getComparisonKey(value: PrefillValues[keyof PrefillValues]): string | undefined {
  return typeof value === 'string' ? value : value?.code;
}

/** The form and everything that replaces its values. `onReplace` runs after each replacement. */
export function useQuoteEditor(onReplace: () => void): QuoteEditor {
  const { drafts, saveDraft, duplicateDraft } = useQuoteDrafts();
  const [editedDraftId, setEditedDraftId] = useState<string>();
  const [pendingReplacement, setPendingReplacement] = useState<() => void>();
  const form = useForm({
    defaultValues: createEmptyFormValues(getDeviceToday()),
    resolver: resolveQuoteForm,
  });
  const { isDirty, dirtyFields } = form.formState;

  function requestReplacement(replaceValues: () => void, discardsInput = isDirty): void {
    if (discardsInput) setPendingReplacement(() => replaceValues);
    else replaceValues();
  }

  function loadDraft(draft: QuoteDraft | undefined): void {
    form.reset(draft ? toFormValues(draft) : createEmptyFormValues(getDeviceToday()));
    if (draft) void form.trigger();
    setEditedDraftId(draft?.id);
    onReplace();
  }

  /** The cargo details stay, so only a different route or date that the user chose is at risk. */
  function prefillForm(values: PrefillValues): void {
    const fieldNames = PREFILL_FIELDS.filter((name) => values[name] !== undefined);
    const discardsInput = fieldNames.some(
      (name) =>
        dirtyFields[name] &&
        getComparisonKey(form.getValues(name)) !== getComparisonKey(values[name]),
    );
    requestReplacement(() => {
      for (const name of fieldNames) form.resetField(name, { defaultValue: values[name] });
      void form.trigger(fieldNames);
      setEditedDraftId(undefined);
      onReplace();
    }, discardsInput);
  }

  function saveRequest(request: QuoteRequest): QuoteDraft {
    form.reset(toFormValues(request));
    return saveDraft(request, editedDraftId);
  }

  return {
    form,
    editedDraft: drafts.find(({ id }) => id === editedDraftId),
    pendingReplacement,
    cancelReplacement: () => setPendingReplacement(undefined),
    saveRequest,
    startNewQuote: () => requestReplacement(() => loadDraft(undefined)),
    openDraft: (draft) => requestReplacement(() => loadDraft(draft)),
    openDuplicate: (draft) => requestReplacement(() => loadDraft(duplicateDraft(draft))),
    prefillForm,
  };
}
