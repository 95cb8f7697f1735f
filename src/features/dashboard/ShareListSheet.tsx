import type { Shipment } from '@fairlead/domain/shipments/shipment';
import type { ReactElement } from 'react';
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

interface ShareListSheetProps {
  shipments: Shipment[];
  isOpen: boolean;
  onClose: () => void;
}

/** The sheet closes after sharing: iOS cannot present from a modal that is being dismissed. */
export function ShareListSheet({ shipments, isOpen, onClose }: ShareListSheetProps): ReactElement {
  const { config } = useServices();
  const { shareText, shareFile } = useSharing();
  const dateFormatter = useDateFormatter();
  const countText = formatCount(shipments.length, 'shipment');

  async function shareStatusMessage(): Promise<void> {
    const paragraphs = shipments.map((shipment) => {
      const link = new URL(getShipmentPath(shipment), config.apiUrl).href;
      return `${formatShipmentSummary(shipment, dateFormatter)}\n${link}`;
    });
    await shareText([`Status of ${countText}`, ...paragraphs].join('\n\n'));
    onClose();
  }

  async function shareCsvFile(): Promise<void> {
    try {
      const { createCsvText } = await import('./csvText');
      const content = createCsvText(createShipmentTable(shipments));
      await shareFile({ name: `shipments-${getDeviceToday()}.csv`, mimeType: 'text/csv', content });
      onClose();
    } catch {
      showErrorToast('Could not create the file. Try again.');
    }
  }

  return (
    <Sheet title={`Share ${countText}`} isOpen={isOpen} onClose={onClose}>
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
  );
}
