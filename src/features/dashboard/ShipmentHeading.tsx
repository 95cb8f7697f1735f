import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { StatusPill } from '../shipments/StatusPill';
import type { DashboardItem } from './dashboardItems';

interface ShipmentHeadingProps {
  item: DashboardItem;
  subtitle: string;
  hasDragHandle: boolean;
}

export function ShipmentHeading({
  item,
  subtitle,
  hasDragHandle,
}: ShipmentHeadingProps): ReactElement {
  const styles = useStyles();
  const { watch, shipment, hasUnseenChanges } = item;
  return (
    <Column style={hasDragHandle && styles.besideHandle}>
      <Row spread wrap style={styles.titleRow}>
        <Text variant="heading" style={styles.text}>
          {watch.reference}
        </Text>
        {shipment && <StatusPill status={shipment.status} />}
      </Row>
      <Row style={styles.subtitleRow}>
        {hasUnseenChanges && (
          <Row gap="xs">
            <View style={styles.unseenMarker} />
            <Text variant="detail" weight="semibold" color="accent">
              New
            </Text>
          </Row>
        )}
        <Text variant="detail" color="muted" style={styles.text}>
          {subtitle}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((theme) => ({
  besideHandle: { marginRight: TOUCH_TARGET_SIZE - SPACING.lg - SPACING.xs },
  titleRow: { rowGap: 0 },
  subtitleRow: { alignItems: 'flex-start' },
  text: { flexShrink: 1 },
  unseenMarker: {
    width: SPACING.sm,
    height: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: theme.progress,
  },
}));
