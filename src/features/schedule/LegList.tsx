import type { Leg } from '@fairlead/domain/schedules/routing';
import { Fragment, type ReactElement } from 'react';
import { Icon, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { useDateFormatter } from '../../utils/dateFormat';
import { describeConveyance, describeLegPlaces, describeService, getModeDetails } from './legText';
import { describeWait } from './routingText';

function IconLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row>
      <Icon name={icon} size={16} color="muted" />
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
  const service = describeService(leg);
  return (
    <Row gap="md" style={useStyles().panel}>
      <Icon name={getModeDetails(leg).icon} color="accent" />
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
      {legs.map((leg) => {
        const { icon, label } = getModeDetails(leg);
        const text = `${describeLegPlaces(leg)} · ${leg.vessel ?? label}`;
        return <IconLine key={leg.depart} icon={icon} text={text} />;
      })}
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
                <IconLine icon="time-outline" text={describeWait(leg, nextLeg)} />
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
