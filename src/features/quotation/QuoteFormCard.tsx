import type { QuoteRequest } from '@fairlead/domain/quotations/quoteDraft';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { showToast } from '../../utils/toast';
import { QuoteFields } from './QuoteFields';
import { useHandOff } from './useHandOff';
import type { QuoteEditor } from './useQuoteEditor';

interface QuoteFormCardProps {
  editor: QuoteEditor;
  /** The route is at the top of the form, so its error can be out of view. */
  onRouteError: () => void;
}

export function QuoteFormCard({ editor, onRouteError }: QuoteFormCardProps): ReactElement {
  const { form, editedDraft, saveRequest, startNewQuote } = editor;
  const { handOffDraft, portalModal } = useHandOff();

  function submitForm(handleRequest: (request: QuoteRequest) => unknown): void {
    Keyboard.dismiss();
    void form.handleSubmit(handleRequest, (errors) => {
      if (errors.origin || errors.destination) onRouteError();
    })();
  }

  function saveChanges(request: QuoteRequest): void {
    saveRequest(request);
    showToast('Draft saved.');
  }

  return (
    <Card>
      <Column gap="md">
        {editedDraft && (
          <Notice
            role="status"
            tone="accent"
            icon="create-outline"
            message="Editing a draft"
            action={{ label: 'New quote', onPress: startNewQuote }}
          />
        )}
        <QuoteFields form={form} />
        <Column gap="sm">
          <Button
            icon="open-outline"
            label="Get binding quote"
            onPress={() => submitForm((request) => handOffDraft(saveRequest(request)))}
          />
          {editedDraft && (
            <Button variant="tinted" label="Save changes" onPress={() => submitForm(saveChanges)} />
          )}
          <Text variant="detail" color="muted" style={styles.hint}>
            You sign in and book on the carrier’s portal.
          </Text>
        </Column>
      </Column>
      {portalModal}
    </Card>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
