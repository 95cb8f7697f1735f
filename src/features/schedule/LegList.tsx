import type { Leg } from '@fairlead/domain/schedules/routing';
import { Fragment, type ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useFontScale';
import { createStylesHook } from '../../theme/useTheme';
import { useDateFormatter } from '../../utils/dateFormat';
import {
  describeConveyance,
  describeLegPlaces,
  describeService,
  getConveyanceName,
} from './legText';
import { describeWait } from './routingText';
import { TransportModeIcon } from './TransportModeIcon';

function IconLine({ icon, text }: { icon: ReactElement; text: string }): ReactElement {
  return (
    <Row>
      {icon}
      <Column fill>
        <Text variant="detail" color="muted">
          {text}
        </Text>
      </Column>
    </Row>
  );
}

function LegPanel({ leg }: { leg: Leg }): ReactElement {
  const { formatShortDateTime } = useDateFormatter();
  const isLargeText = useIsLargeText();
  const service = describeService(leg);
  return (
    <Row gap="md" style={useStyles().panel}>
      {!isLargeText && <TransportModeIcon mode={leg.mode} size={20} color="accent" />}
      <Column fill>
        <Text weight="semibold">{describeLegPlaces(leg)}</Text>
        <Text variant="detail">{describeConveyance(leg)}</Text>
        {service !== undefined && (
          <Text variant="detail" color="muted">
            {service}
          </Text>
        )}
        <Text variant="detail" color="muted">
          {formatShortDateTime(leg.depart)} to {formatShortDateTime(leg.arrive)}
        </Text>
      </Column>
    </Row>
  );
}

export function CompactLegList({ legs }: { legs: Leg[] }): ReactElement {
  return (
    <Column gap="xs">
      {legs.map((leg) => (
        <IconLine
          key={leg.depart}
          icon={<TransportModeIcon mode={leg.mode} size={16} color="muted" />}
          text={`${describeLegPlaces(leg)} · ${getConveyanceName(leg)}`}
        />
      ))}
    </Column>
  );
}

export function DetailedLegList({ legs }: { legs: Leg[] }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {legs.map((leg, index) => {
        const nextLeg = legs[index + 1];
        return (
          <Fragment key={leg.depart}>
            <LegPanel leg={leg} />
            {nextLeg && (
              <Column style={styles.wait}>
                <IconLine
                  icon={<Icon name="time-outline" size={16} color="muted" />}
                  text={describeWait(leg, nextLeg)}
                />
              </Column>
            )}
          </Fragment>
        );
      })}
    </Column>
  );
}

const useStyles = createStylesHook((theme) => ({
  panel: { padding: SPACING.md, borderRadius: RADIUS.control, backgroundColor: theme.field },
  wait: { paddingHorizontal: SPACING.lg },
}));
