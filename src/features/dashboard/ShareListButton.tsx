import type { Shipment } from '@fairlead/domain/shipments/shipment';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useServices } from '../../store/hooks';
import { useSharing } from '../../store/useSharing';
import { getDeviceToday, useDateFormatter } from '../../utils/dateFormat';
import { formatCount } from '../../utils/numberFormat';
import { showErrorToast } from '../../utils/toast';
import { formatShipmentSummary, getShipmentPath } from '../shipments/shipmentText';
import { createShipmentTable } from './shipmentTable';

/** The sheet closes after sharing: iOS cannot present from a modal that is being dismissed. */
export function ShareListButton({ shipments }: { shipments: Shipment[] }): ReactElement {
  const { config } = useServices();
  const { shareText, shareFile } = useSharing();
  const dateFormatter = useDateFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const countText = formatCount(shipments.length, 'shipment');

  async function shareStatusMessage(): Promise<void> {
    const paragraphs = shipments.map((shipment) => {
      const link = new URL(getShipmentPath(shipment), config.apiUrl).href;
      return `${formatShipmentSummary(shipment, dateFormatter)}\n${link}`;
    });
    await shareText([`Status of ${countText}`, ...paragraphs].join('\n\n'));
    setIsOpen(false);
  }

  async function shareCsvFile(): Promise<void> {
    try {
      const { createCsvText } = await import('./csvText');
      const content = createCsvText(createShipmentTable(shipments));
      await shareFile({ name: `shipments-${getDeviceToday()}.csv`, mimeType: 'text/csv', content });
      setIsOpen(false);
    } catch {
      showErrorToast('Could not create the file. Try again.');
    }
  }

  return (
    <>
      <IconButton
        icon="share-outline"
        color="accent"
        label="Share this list"
        disabled={shipments.length === 0}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={`Share ${countText}`} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ListRow
          icon="chatbubble-outline"
          title="Status message"
          subtitle="For an e-mail or a chat, with links"
          onPress={shareStatusMessage}
        />
        <ListRow
          icon="document-text-outline"
          title="CSV file"
          subtitle="For a spreadsheet"
          onPress={shareCsvFile}
        />
        <Text variant="caption" color="muted">
          Your private labels are left out.
        </Text>
      </Sheet>
    </>
  );
}
