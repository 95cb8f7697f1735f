import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useFontScale';
import { createStylesHook } from '../../theme/useTheme';

interface TariffEntryProps {
  icon: IconName;
  title: string;
  description: string;
  onPress: () => void;
}

export function TariffEntry({ icon, title, description, onPress }: TariffEntryProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        {!isLargeText && (
          <View style={styles.badge}>
            <Icon name={icon} size={22} color="accent" />
          </View>
        )}
        <Column fill>
          <Text variant="heading">{title}</Text>
          <Text variant="detail" color="muted">
            {description}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((theme) => ({
  badge: {
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: theme.tones.accent.tint,
  },
}));
