import type { Attention } from '@fairlead/domain/shipments/attention';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { useDateFormatter } from '../../utils/dateFormat';
import { selectShipmentEntry } from '../shipments/shipmentSelectors';
import type { Watch } from '../shipments/shipmentsSlice';
import {
  formatEquipment,
  formatEtaLabel,
  formatPartialDelivery,
  joinDetails,
  REFERENCE_TYPE_LABELS,
} from '../shipments/shipmentText';
import type { DashboardItem } from './dashboardItems';
import type { CardField } from './dashboardSlice';
import { ShipmentFields } from './ShipmentFields';
import { ShipmentHeading } from './ShipmentHeading';

const ATTENTION_STYLES: Record<Attention['kind'], { tone: Tone; icon: IconName }> = {
  freeTime: { tone: 'bad', icon: 'alarm-outline' },
  overdue: { tone: 'warning', icon: 'alert-circle-outline' },
  delay: { tone: 'warning', icon: 'time-outline' },
};

interface ShipmentCardProps extends DashboardItem {
  fields: CardField[];
  hasDragHandle: boolean;
  onOpen: (watch: Watch) => void;
}

/** Explains a card that has no stored copy, or whose shipment the server no longer finds. */
function AvailabilityNote({ item }: { item: DashboardItem }): ReactElement | null {
  const isNotFound = useAppSelector(
    (state) => selectShipmentEntry(state, item.watch.shipmentId).error?.kind === 'notFound',
  );
  if (item.shipment && !isNotFound) return null;
  return (
    <Text variant="detail" color="muted">
      {isNotFound ? 'The carrier no longer lists this shipment.' : 'Details are not loaded yet.'}
    </Text>
  );
}

export const ShipmentCard = memo(function ShipmentCard({
  fields,
  hasDragHandle,
  onOpen,
  ...item
}: ShipmentCardProps): ReactElement {
  const { watch, shipment, attentionKind, attentionMessage = '' } = item;
  const containers = shipment?.containers ?? [];
  const equipment = watch.label ? undefined : formatEquipment(containers);
  const subtitle = joinDetails(
    REFERENCE_TYPE_LABELS[watch.refType],
    watch.label,
    formatPartialDelivery(containers) ?? equipment,
  );
  return (
    <Card onPress={() => onOpen(watch)}>
      <ShipmentHeading item={item} subtitle={subtitle} hasDragHandle={hasDragHandle} />
      {shipment && <ShipmentFields shipment={shipment} fields={fields} />}
      <AvailabilityNote item={item} />
      {attentionKind && <Notice {...ATTENTION_STYLES[attentionKind]} message={attentionMessage} />}
    </Card>
  );
});

export const CompactShipmentCard = memo(function CompactShipmentCard({
  fields,
  hasDragHandle,
  onOpen,
  ...item
}: ShipmentCardProps): ReactElement {
  const { formatShortDate } = useDateFormatter();
  const { watch, shipment, attentionKind, attentionMessage } = item;
  const attentionStyle = attentionKind && ATTENTION_STYLES[attentionKind];
  const etaText = shipment?.eta && `${formatEtaLabel(shipment)} ${formatShortDate(shipment.eta)}`;
  const subtitle = joinDetails(
    watch.label ?? REFERENCE_TYPE_LABELS[watch.refType],
    fields.includes('ETA') ? etaText : undefined,
  );
  return (
    <Card onPress={() => onOpen(watch)} style={styles.compactCard}>
      <ShipmentHeading item={item} subtitle={subtitle} hasDragHandle={hasDragHandle} />
      <AvailabilityNote item={item} />
      {attentionStyle && (
        <Row gap="xs">
          <Icon name={attentionStyle.icon} size={16} color={attentionStyle.tone} />
          <Text variant="detail" weight="medium" color={attentionStyle.tone} style={styles.message}>
            {attentionMessage}
          </Text>
        </Row>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  compactCard: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  message: { flex: 1 },
});
