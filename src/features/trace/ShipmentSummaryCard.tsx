import { hasArrived } from '@fairlead/domain/shipments/arrival';
import type { Shipment } from '@fairlead/domain/shipments/shipment';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { useAppSelector } from '../../store/hooks';
import { useCalendarExport } from '../../store/useCalendarExport';
import { useSharing } from '../../store/useSharing';
import { SPACING } from '../../theme/tokens';
import type { CalendarEvent } from '../../utils/calendarFile';
import { useDateFormatter } from '../../utils/dateFormat';
import { LegProgress } from '../shipments/LegProgress';
import { selectWatch } from '../shipments/shipmentsSlice';
import {
  formatEquipment,
  formatEtaLabel,
  formatPartialDelivery,
  formatReference,
  formatRoute,
  formatShipmentSummary,
  getShipmentPath,
  joinDetails,
} from '../shipments/shipmentText';
import { StatusPill } from '../shipments/StatusPill';
import { LabelButton } from './LabelButton';
import { WatchButton } from './WatchButton';

/** Undefined when there is no future arrival to add to a calendar. */
function createEtaEvent(shipment: Shipment): CalendarEvent | undefined {
  if (!shipment.eta || hasArrived(shipment)) return undefined;
  return {
    id: `eta-${shipment.id}`,
    title: `${formatEtaLabel(shipment)}: ${formatReference(shipment)}`,
    start: shipment.eta,
    location: shipment.etaLocation?.name,
    description: joinDetails(formatRoute(shipment), shipment.vessel, shipment.voyage),
  };
}

export function ShipmentSummaryCard({ shipment }: { shipment: Shipment }): ReactElement {
  const dateFormatter = useDateFormatter();
  const { shareText } = useSharing();
  const exportEvents = useCalendarExport();
  const watch = useAppSelector((state) => selectWatch(state, shipment.id));
  const { reference, status, eta, deliveredAt, containers } = shipment;
  const etaEvent = createEtaEvent(shipment);

  const shareSummary = (): Promise<void> =>
    shareText(formatShipmentSummary(shipment, dateFormatter), getShipmentPath(shipment));

  return (
    <Card>
      <Row spread wrap>
        <Text role="heading" aria-level={2} variant="title" style={styles.route}>
          {formatRoute(shipment) ?? formatReference(shipment)}
        </Text>
        <StatusPill status={status} />
      </Row>
      <LegProgress shipment={shipment} />
      {eta !== undefined && (
        <ValueRow label={formatEtaLabel(shipment)} value={dateFormatter.formatDateTime(eta)} />
      )}
      {deliveredAt !== undefined && (
        <ValueRow label="Delivered on" value={dateFormatter.formatDateTime(deliveredAt)} />
      )}
      {containers.length > 0 && (
        <ValueRow
          label="Containers"
          value={joinDetails(formatEquipment(containers), formatPartialDelivery(containers))}
        />
      )}
      {watch?.label !== undefined && <ValueRow label="Private label" value={watch.label} />}
      <Row wrap style={styles.primaryActions}>
        <WatchButton shipment={shipment} />
        <Button fill variant="tinted" icon="share-outline" label="Share" onPress={shareSummary} />
      </Row>
      {(watch ?? etaEvent) && (
        <Row wrap style={styles.secondaryActions}>
          {watch && <LabelButton watch={watch} />}
          {etaEvent && (
            <Button
              fill
              variant="link"
              icon="calendar-outline"
              label="Add to calendar"
              onPress={() => exportEvents(`eta-${reference}`, [etaEvent])}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  route: { flexShrink: 1 },
  primaryActions: { marginTop: SPACING.xs },
  secondaryActions: { rowGap: 0, marginTop: -SPACING.xs, marginBottom: -SPACING.md },
});
