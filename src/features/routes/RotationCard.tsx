import type { Transit } from '@fairlead/domain/routes/rotation';
import type { RoutePort } from '@fairlead/domain/routes/routeEndpoints';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useFontScale';
import { createStylesHook } from '../../theme/useTheme';
import { formatCount } from '../../utils/numberFormat';

interface RotationCardProps {
  ports: RoutePort[];
  /** Its calls and legs are highlighted. */
  transit: Transit | undefined;
}

/** Leg `legIndex` runs from the call with that index to the next. */
function includesLeg({ fromIndex, toIndex }: Transit, legIndex: number): boolean {
  const isAfterLoading = legIndex >= fromIndex;
  const isBeforeDischarge = legIndex < toIndex;
  return fromIndex < toIndex
    ? isAfterLoading && isBeforeDischarge
    : isAfterLoading || isBeforeDischarge;
}

export function RotationCard({ ports, transit }: RotationCardProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Card role="list" aria-label="Port rotation" style={styles.card}>
      {ports.map(({ locode, name, countryName, dayOffset }, index) => {
        const legDays = dayOffset - (ports[index - 1]?.dayOffset ?? dayOffset);
        const isArrivalActive = transit && includesLeg(transit, index - 1);
        const isDepartureActive = transit && includesLeg(transit, index);
        const isEndpoint = isArrivalActive !== isDepartureActive;
        return (
          <Row key={`${locode} ${dayOffset}`} role="listitem" accessible gap="md">
            <View style={styles.track}>
              <View
                style={[
                  styles.line,
                  isArrivalActive && styles.activeFill,
                  index === 0 && styles.hidden,
                ]}
              />
              <View
                style={[
                  styles.dot,
                  (isArrivalActive || isDepartureActive) && styles.activeDot,
                  isEndpoint && styles.activeFill,
                ]}
              />
              <View
                style={[
                  styles.line,
                  isDepartureActive && styles.activeFill,
                  index === ports.length - 1 && styles.hidden,
                ]}
              />
            </View>
            <View style={[styles.call, !isLargeText && styles.sideBySide]}>
              <Column fill={!isLargeText}>
                <Text weight={isEndpoint ? 'semibold' : 'medium'}>{name}</Text>
                <Text variant="detail" color="muted">
                  {countryName} · {locode}
                </Text>
              </Column>
              <Column style={!isLargeText && styles.days}>
                <Text
                  weight={isEndpoint ? 'semibold' : 'medium'}
                  color={isEndpoint ? 'accent' : 'text'}
                >
                  Day {dayOffset}
                </Text>
                {legDays > 0 && (
                  <Text variant="detail" color="muted">
                    +{formatCount(legDays, 'day')}
                  </Text>
                )}
              </Column>
            </View>
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = createStylesHook((theme) => ({
  card: { gap: 0, paddingVertical: SPACING.sm },
  track: { alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: theme.border },
  dot: {
    width: 12,
    height: 12,
    borderWidth: 2,
    borderColor: theme.muted,
    borderRadius: RADIUS.full,
  },
  activeDot: { borderColor: theme.progress },
  activeFill: { backgroundColor: theme.progress },
  hidden: { opacity: 0 },
  call: { flex: 1, columnGap: SPACING.md, paddingVertical: SPACING.sm },
  sideBySide: { flexDirection: 'row' },
  days: { alignItems: 'flex-end' },
}));
