import type { ReactElement } from 'react';
import { StyleSheet, type Role } from 'react-native';
import type { Tone } from '../theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
  role?: Role;
}

/** A tinted line: a card's attention line, or a banner with one action. */
export function Notice({ tone, icon, message, action, role }: NoticeProps): ReactElement {
  return (
    <Row role={role} style={[styles.notice, { backgroundColor: useTheme().tones[tone].tint }]}>
      <Icon name={icon} size={16} color={tone} />
      <Text variant="detail" weight="medium" color={tone} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="detail" weight="semibold" color={tone} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.control },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  actionLabel: { textAlign: 'right', textDecorationLine: 'underline' },
});
