import type { RankedOffice } from '@fairlead/domain/offices/officeSearch';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { formatDistance, formatOfficeLocality } from './officeText';

interface OfficeCardProps extends RankedOffice {
  onPress: () => void;
}

export function OfficeCard({ office, distanceKm, onPress }: OfficeCardProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <Row>
        <Column fill>
          <Text variant="heading">{office.name}</Text>
          <Text variant="detail" color="muted">
            {formatOfficeLocality(office)}
          </Text>
        </Column>
        {distanceKm === undefined ? (
          <Icon name="chevron-forward" size={18} color="muted" />
        ) : (
          <Pill label={formatDistance(distanceKm)} />
        )}
      </Row>
    </Card>
  );
}
