import type { Shipment } from '@fairlead/domain/shipments/shipment';
import type { ReactElement } from 'react';
import { Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatCount } from '../../utils/numberFormat';

export function LegProgress({ shipment }: { shipment: Shipment }): ReactElement | null {
  const { legsDone, legsTotal } = shipment;
  if (legsTotal === 0) return null;
  const percentage = Math.round((100 * legsDone) / legsTotal);
  return (
    <Row wrap>
      <ProgressBar label="Legs completed" doneCount={legsDone} totalCount={legsTotal} />
      <Text variant="detail" color="muted">
        {`${legsDone} of ${formatCount(legsTotal, 'leg')} · ${percentage}%`}
      </Text>
    </Row>
  );
}
