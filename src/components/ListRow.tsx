import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { useIsLargeText } from '../theme/useFontScale';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText && <Icon name={icon} color="accent" />}
      <Column fill>
        <Text weight="medium">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) {
    return (
      <View {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable {...accessibilityProps} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: SPACING.xs,
  },
});
