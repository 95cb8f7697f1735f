import { getDistinctPorts } from '@fairlead/domain/routes/rotation';
import type { RoutePort } from '@fairlead/domain/routes/routeEndpoints';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { SelectField } from '../../components/SelectField';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/tokens';
import { formatCount } from '../../utils/numberFormat';
import type { PortCodes, PortPair } from './usePortPair';

interface TransitCardProps {
  ports: RoutePort[];
  portPair: PortPair;
  onOpenSchedule: (codes: PortCodes) => void;
}

export function TransitCard({ ports, portPair, onOpenSchedule }: TransitCardProps): ReactElement {
  const { codes, transit, selectFrom, selectTo } = portPair;
  const options = getDistinctPorts(ports).map(({ locode, name, countryName }) => ({
    value: locode,
    label: name,
    description: `${countryName} · ${locode}`,
  }));

  return (
    <Card style={styles.card}>
      <Row wrap>
        <View style={styles.field}>
          <SelectField label="From" options={options} value={codes.from} onChange={selectFrom} />
        </View>
        <View style={styles.field}>
          <SelectField label="To" options={options} value={codes.to} onChange={selectTo} />
        </View>
      </Row>
      <View role="status" aria-live="polite">
        {transit ? (
          <Text variant="display">
            {transit.days === 0 ? 'Same day' : formatCount(transit.days, 'day')}
          </Text>
        ) : (
          <Text color="muted">This service does not sail in that direction.</Text>
        )}
      </View>
      <Button icon="calendar-outline" label="See sailings" onPress={() => onOpenSchedule(codes)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  field: { flexGrow: 1, minWidth: 150, maxWidth: '100%' },
});
