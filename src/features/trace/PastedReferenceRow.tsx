import type { ShipmentReference } from '@fairlead/domain/shipments/reference';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { joinDetails, REFERENCE_TYPE_LABELS } from '../shipments/shipmentText';

export interface PastedReference extends ShipmentReference {
  error?: string;
  isWatched: boolean;
  isSelected: boolean;
}

interface PastedReferenceRowProps {
  item: PastedReference;
  onToggle: (reference: string) => void;
  onTrace: (lookup: ShipmentReference) => void;
}

export function PastedReferenceRow({
  item,
  onToggle,
  onTrace,
}: PastedReferenceRowProps): ReactElement {
  const { reference, refType, error, isWatched, isSelected } = item;
  const typeLabel = REFERENCE_TYPE_LABELS[refType];

  if (error) {
    return (
      <Row gap="md" style={styles.errorRow}>
        <Icon name="alert-circle-outline" color="bad" />
        <Column fill>
          <Text weight="medium">{reference}</Text>
          <Text variant="detail" color="bad">
            {error}
          </Text>
        </Column>
      </Row>
    );
  }

  return (
    <Row>
      <Column fill>
        {isWatched ? (
          <ListRow
            icon="eye-outline"
            title={reference}
            subtitle={joinDetails(typeLabel, 'Watched')}
          />
        ) : (
          <ListRow
            role="checkbox"
            aria-checked={isSelected}
            icon={isSelected ? 'checkbox' : 'square-outline'}
            title={reference}
            subtitle={typeLabel}
            onPress={() => onToggle(reference)}
          />
        )}
      </Column>
      <IconButton
        icon="chevron-forward"
        color="muted"
        label={`Trace ${reference}`}
        onPress={() => onTrace({ reference, refType })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ errorRow: { minHeight: TOUCH_TARGET_SIZE } });
