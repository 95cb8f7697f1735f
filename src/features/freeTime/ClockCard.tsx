import type { Clock } from '@fairlead/domain/freeTime/clocks';
import { CLOCK_LABELS, DAY_UNIT_LABELS, formatDayRange } from '@fairlead/domain/tariffs/tariff';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { useDateFormatter } from '../../utils/dateFormat';
import { formatCount, formatMoney } from '../../utils/numberFormat';
import { ChargeBreakdown } from './ChargeBreakdown';
import { describeCountdown, getClockTone } from './clockText';

const MAX_PROGRESS_SEGMENTS = 21;

const STATUS_LABELS: Record<Clock['status'], string> = {
  FORECAST: 'Forecast',
  RUNNING: 'Running',
  STOPPED: 'Stopped',
};

interface ClockCardProps {
  clock: Clock;
  onAddToCalendar: () => void;
}

function describeFreeDays({ freeDays, tariff: { clock: rules } }: Clock): string {
  const unit = DAY_UNIT_LABELS[rules.dayCounting];
  return `${formatCount(freeDays, unit)}${freeDays === rules.freeDays ? '' : ' by contract'}`;
}

function Countdown({ clock, daysLeft }: { clock: Clock; daysLeft: number }): ReactElement {
  const { freeDays, daysUsed } = clock;
  const usedFreeDays = Math.min(daysUsed, freeDays);
  const segmentCount = Math.min(freeDays, MAX_PROGRESS_SEGMENTS);
  return (
    <>
      <Text variant="display" color={getClockTone(clock)}>
        {describeCountdown(daysLeft)}
      </Text>
      {freeDays > 0 && (
        <Row wrap>
          <ProgressBar
            label="Free time used"
            doneCount={Math.floor((usedFreeDays * segmentCount) / freeDays)}
            totalCount={segmentCount}
          />
          <Text variant="detail" color="muted">
            {usedFreeDays} of {formatCount(freeDays, 'free day')}
          </Text>
        </Row>
      )}
    </>
  );
}

export function ClockCard({ clock, onAddToCalendar }: ClockCardProps): ReactElement {
  const { formatDate } = useDateFormatter();
  const { kind, status, daysLeft, startDate, stopDate, lastFreeDay, tariff } = clock;
  const hasFreeTimeLeft = daysLeft === undefined ? status === 'FORECAST' : daysLeft >= 0;
  return (
    <Card>
      <Row spread wrap>
        <Text role="heading" aria-level={2} variant="heading">
          {CLOCK_LABELS[kind]}
        </Text>
        <Pill label={STATUS_LABELS[status]} tone={getClockTone(clock)} />
      </Row>
      {status === 'FORECAST' && (
        <Notice
          tone="info"
          icon="information-circle-outline"
          message="This is a forecast from the ETA. The dates move if the arrival does."
        />
      )}
      {daysLeft !== undefined && <Countdown clock={clock} daysLeft={daysLeft} />}
      <ValueRow label="Counted from" value={formatDate(startDate)} />
      <ValueRow label="Last free day" value={formatDate(lastFreeDay)} />
      {stopDate !== undefined && (
        <ValueRow
          label={kind === 'DEMURRAGE' ? 'Picked up' : 'Returned empty'}
          value={formatDate(stopDate)}
        />
      )}
      <ValueRow label="Free time" value={describeFreeDays(clock)} />
      {status !== 'FORECAST' && (
        <ChargeBreakdown title={stopDate ? 'Estimated total' : 'Estimated so far'} clock={clock} />
      )}
      {status !== 'STOPPED' && (
        <>
          {status === 'FORECAST' && <Divider />}
          <Text variant="detail" weight="semibold">
            Tariff per {DAY_UNIT_LABELS[tariff.clock.dayCounting]}
          </Text>
          {tariff.clock.tiers.map((tier) => (
            <ValueRow
              key={tier.fromDay}
              label={formatDayRange(tier)}
              value={formatMoney(tier.amount, tariff.currency)}
            />
          ))}
        </>
      )}
      {hasFreeTimeLeft && (
        <Button
          variant="tinted"
          icon="calendar-outline"
          label="Add last free day to calendar"
          onPress={onAddToCalendar}
        />
      )}
    </Card>
  );
}
