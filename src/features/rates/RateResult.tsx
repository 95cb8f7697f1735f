import { RATE_TOO_EARLY_MESSAGE } from '@fairlead/domain/rates/publication';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { LastUpdated, QueryFallback, StaleDataNotice } from '../../components/QueryStates';
import { Text } from '../../components/Text';
import { useSharing } from '../../store/useSharing';
import { useDateFormatter } from '../../utils/dateFormat';
import { AmountConverter } from './AmountConverter';
import { formatRate, formatRateHeading, formatRateValidity } from './rateText';
import type { RateLookup } from './useExchangeRate';

const NO_RATE_MESSAGE =
  'No rate is published for this port, date and currency pair. Ask your local office.';

export function RateResult({ lookup }: { lookup: RateLookup }): ReactElement {
  const dateFormatter = useDateFormatter();
  const { shareText } = useSharing();
  // Held here so that the amount survives while another rate loads.
  const [amountText, setAmountText] = useState('');
  const { port, isTooEarly, rateQuery } = lookup;
  const { data: rate, error } = rateQuery;

  if (isTooEarly) return <EmptyState icon="time-outline" message={RATE_TOO_EARLY_MESSAGE} />;
  if (!port) return <EmptyState icon="swap-horizontal" message="Choose a port to see its rate." />;
  // A stored rate that the server has since withdrawn must not stay on screen.
  const isRefused = error?.kind === 'notFound' || error?.kind === 'rejected';
  if (!rate || isRefused) {
    return <QueryFallback query={rateQuery} notFoundMessage={NO_RATE_MESSAGE} />;
  }

  const heading = formatRateHeading(rate, dateFormatter);
  const validity = formatRateValidity(rate, dateFormatter);
  const summary = [`Rate of exchange at ${port.name}`, heading, formatRate(rate), validity];
  return (
    <>
      <StaleDataNotice query={rateQuery} />
      <Card>
        {rate.source === 'ECB' ? (
          <Notice tone="warning" icon="information-circle-outline" message={heading} />
        ) : (
          <Row>
            <Pill tone="good" label={heading} />
          </Row>
        )}
        <Text role="heading" aria-level={2} variant="display">
          {formatRate(rate)}
        </Text>
        <Text variant="detail" color="muted">
          {validity}
        </Text>
        <Divider />
        <AmountConverter rate={rate} amountText={amountText} onChangeAmountText={setAmountText} />
        <Button
          variant="tinted"
          icon="share-outline"
          label="Share"
          onPress={() => shareText(summary.join('\n'))}
        />
      </Card>
      <LastUpdated query={rateQuery} />
    </>
  );
}
