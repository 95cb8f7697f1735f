import type { ReactElement } from 'react';
import { ScrollPage } from '../components/Page';
import { RateForm } from '../features/rates/RateForm';
import { RateResult } from '../features/rates/RateResult';
import { useExchangeRate } from '../features/rates/useExchangeRate';
import { Screen } from './navigation/Screen';

export default function ExchangeRateScreen(): ReactElement {
  const lookup = useExchangeRate();
  return (
    <Screen title="Rate of Exchange">
      <ScrollPage onRefresh={lookup.refresh}>
        <RateForm lookup={lookup} />
        <RateResult lookup={lookup} />
      </ScrollPage>
    </Screen>
  );
}
