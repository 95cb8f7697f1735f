import type { ReactElement } from 'react';
import { ScrollPage } from '../components/Page';
import { TariffEntry } from '../features/tariffs/TariffEntry';
import { TARIFF_KIND_TITLES } from '../features/tariffs/tariffText';
import { Screen } from './navigation/Screen';
import { useOpenScreen } from './navigation/useOpenScreen';

export default function TariffsScreen(): ReactElement {
  const openScreen = useOpenScreen();
  return (
    <Screen title="Tariffs">
      <ScrollPage>
        <TariffEntry
          icon="boat-outline"
          title={TARIFF_KIND_TITLES.SURCHARGE}
          description="Fuel, emissions and seasonal charges on top of the freight"
          onPress={() => openScreen('TariffList', { kind: 'SURCHARGE' })}
        />
        <TariffEntry
          icon="receipt-outline"
          title={TARIFF_KIND_TITLES.LOCAL_CHARGE}
          description="Terminal handling, documents and other fees by country"
          onPress={() => openScreen('TariffList', { kind: 'LOCAL_CHARGE' })}
        />
        <TariffEntry
          icon="alarm-outline"
          title={TARIFF_KIND_TITLES.DND}
          description="Free days, and what each day costs once they end"
          onPress={() => openScreen('TariffList', { kind: 'DND' })}
        />
        <TariffEntry
          icon="swap-horizontal"
          title="Rate of Exchange"
          description="Published from 7 days before a vessel departs or arrives"
          onPress={() => openScreen('ExchangeRate')}
        />
      </ScrollPage>
    </Screen>
  );
}
