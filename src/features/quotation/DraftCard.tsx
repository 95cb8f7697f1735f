import { CONTAINER_TYPE_LABELS } from '@fairlead/domain/common/containerType';
import type { QuoteDraft } from '@fairlead/domain/quotations/quoteDraft';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ValueRow } from '../../components/ValueRow';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { getDeviceToday, useDateFormatter } from '../../utils/dateFormat';

interface DraftCardProps {
  draft: QuoteDraft;
  isEdited: boolean;
  onOpen: () => void;
  onDuplicate: () => void;
  onDelete: () => void;
}

function describeContainers({ quantity, containerType, temperatureC }: QuoteDraft): string {
  const containers = `${quantity} × ${CONTAINER_TYPE_LABELS[containerType]}`;
  if (temperatureC === undefined) return containers;
  return `${containers} · ${String(temperatureC).replace('-', '−')}\u00a0°C`;
}

export function DraftCard({
  draft,
  isEdited,
  onOpen,
  onDuplicate,
  onDelete,
}: DraftCardProps): ReactElement {
  const styles = useStyles();
  const { formatDate, formatDeviceTime } = useDateFormatter();
  const title = `${draft.origin.name} to ${draft.destination.name}`;
  const hasReadyDatePassed = draft.readyDate < getDeviceToday();

  return (
    <Card style={[styles.card, isEdited && styles.editedCard]}>
      <Touchable
        accessibilityHint="Opens the draft in the form"
        onPress={onOpen}
        style={styles.summary}
      >
        <Column style={styles.heading}>
          <Text variant="heading" style={styles.title}>
            {title}
          </Text>
          <Text variant="detail" color="muted">
            {draft.handedOffAt
              ? `Opened in portal ${formatDeviceTime(draft.handedOffAt)}`
              : 'Not opened in portal yet'}
          </Text>
        </Column>
        <ValueRow label="Containers" value={describeContainers(draft)} />
        <ValueRow label="Commodity" value={draft.commodity} />
        <ValueRow
          label="Cargo ready"
          value={`${formatDate(draft.readyDate)}${hasReadyDatePassed ? ' · passed' : ''}`}
          color={hasReadyDatePassed ? 'warning' : 'text'}
        />
      </Touchable>
      <Row style={styles.actions}>
        <IconButton
          icon="copy-outline"
          color="muted"
          label={`Duplicate ${title}`}
          onPress={onDuplicate}
        />
        <IconButton
          icon="trash-outline"
          color="muted"
          label={`Delete ${title}`}
          onPress={onDelete}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((theme) => ({
  card: { padding: 0 },
  editedCard: { borderColor: theme.progress },
  summary: { gap: SPACING.xs, padding: SPACING.lg },
  heading: { gap: 2, marginBottom: SPACING.xs },
  title: { marginRight: 2 * TOUCH_TARGET_SIZE - SPACING.md },
  // The actions overlay the summary instead of nesting in it, which is itself a button.
  actions: { position: 'absolute', top: SPACING.xs, right: SPACING.xs, gap: 0 },
}));
