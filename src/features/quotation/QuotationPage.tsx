import type { QuoteDraft } from '@fairlead/domain/quotations/quoteDraft';
import { useRef, useState, type ReactElement } from 'react';
import type { FlatList } from 'react-native';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListPage } from '../../components/Page';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { DraftCard } from './DraftCard';
import { PrefillLoader, type PrefillParams } from './PrefillLoader';
import { QuoteFormCard } from './QuoteFormCard';
import { useQuoteDrafts } from './useQuoteDrafts';
import { useQuoteEditor } from './useQuoteEditor';

interface QuotationPageProps {
  prefillParams?: PrefillParams;
  /** Must clear `prefillParams`, so that the same ones can be applied again later. */
  onPrefillLoaded: () => void;
}

export function QuotationPage({
  prefillParams = {},
  onPrefillLoaded,
}: QuotationPageProps): ReactElement {
  const listRef = useRef<FlatList<QuoteDraft>>(null);
  const scrollToForm = (): void => listRef.current?.scrollToOffset({ offset: 0 });
  const editor = useQuoteEditor(scrollToForm);
  const { drafts, deleteDraft } = useQuoteDrafts();
  const [draftToDelete, setDraftToDelete] = useState<QuoteDraft>();

  return (
    <>
      <ListPage
        ref={listRef}
        // Android takes the focus from a text input whose row it clips.
        removeClippedSubviews={false}
        header={
          <>
            <PrefillLoader
              params={prefillParams}
              onLoad={(values) => {
                editor.prefillForm(values);
                onPrefillLoaded();
              }}
            />
            <QuoteFormCard editor={editor} onRouteError={scrollToForm} />
            <SectionTitle title="Drafts" />
          </>
        }
        data={drafts}
        renderItem={({ item: draft }) => (
          <DraftCard
            draft={draft}
            isEdited={draft === editor.editedDraft}
            onOpen={() => editor.openDraft(draft)}
            onDuplicate={() => editor.openDuplicate(draft)}
            onDelete={() => setDraftToDelete(draft)}
          />
        )}
        ListEmptyComponent={
          <Text color="muted">No drafts yet. Each quote you ask for is saved here.</Text>
        }
      />
      {editor.pendingReplacement && (
        <ConfirmSheet
          isOpen
          title="Replace what you entered?"
          message="The form has changes that are not saved in a draft."
          confirmLabel="Replace"
          onConfirm={editor.pendingReplacement}
          onClose={editor.cancelReplacement}
        />
      )}
      {draftToDelete && (
        <ConfirmSheet
          isOpen
          title="Delete this draft?"
          message={`${draftToDelete.origin.name} to ${draftToDelete.destination.name} is removed from this device. Quotes and bookings on the portal stay.`}
          confirmLabel="Delete"
          onConfirm={() => deleteDraft(draftToDelete.id)}
          onClose={() => setDraftToDelete(undefined)}
        />
      )}
    </>
  );
}
