import { DIRECTION_LABELS } from '@fairlead/domain/tariffs/tariff';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { DateField } from '../../components/DateField';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { createOptions } from '../../components/option';
import { SelectField } from '../../components/SelectField';
import { useFontScale } from '../../theme/useFontScale';
import { PlaceField } from '../places/PlaceField';
import type { RateLookup } from './useExchangeRate';

const DIRECTION_OPTIONS = createOptions(DIRECTION_LABELS);
const MIN_CURRENCY_FIELD_WIDTH = 96;

export function RateForm({ lookup }: { lookup: RateLookup }): ReactElement {
  const { pair, currencyOptions, updateSelection } = lookup;
  const swappedPair = { from: pair.to, to: pair.from };
  const currencyStyle = [styles.currency, { flexBasis: MIN_CURRENCY_FIELD_WIDTH * useFontScale() }];

  /** Choosing the other side's currency swaps the two, so that they always differ. */
  function updatePair(from: string, to: string): void {
    updateSelection({ pair: from === to ? swappedPair : { from, to } });
  }

  return (
    <Card>
      <PlaceField
        label="Port"
        portsOnly
        value={lookup.port}
        onChange={(port) => updateSelection({ port })}
      />
      <ChipGroup
        label="Direction"
        fill
        options={DIRECTION_OPTIONS}
        value={lookup.direction}
        onChange={(direction) => updateSelection({ direction })}
      />
      <DateField label="Vessel date" value={lookup.vesselDate} onChange={lookup.setVesselDate} />
      <Row gap="xs" wrap style={styles.pair}>
        <Column style={currencyStyle}>
          <SelectField
            label="From"
            options={currencyOptions}
            value={pair.from}
            onChange={(from) => updatePair(from, pair.to)}
          />
        </Column>
        <IconButton
          icon="swap-horizontal"
          label="Swap currencies"
          color="accent"
          onPress={() => updateSelection({ pair: swappedPair })}
        />
        <Column style={currencyStyle}>
          <SelectField
            label="To"
            options={currencyOptions}
            value={pair.to}
            onChange={(to) => updatePair(pair.from, to)}
          />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-end' },
  currency: { flexGrow: 1, flexShrink: 1 },
});
