import { DIRECTION_LABELS } from '@fairlead/domain/tariffs/tariff';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { createOptions } from '../../components/option';
import { SelectField } from '../../components/SelectField';
import type { TariffList } from './useTariffList';

const DIRECTION_OPTIONS = createOptions({ BOTH: 'Both', ...DIRECTION_LABELS });
const ALL_TRADES_OPTION = { value: '', label: 'All trades' };

export function TariffFilterCard({ list }: { list: TariffList }): ReactElement | null {
  const { countries, country, trades, trade, direction, hasDirections, updateFilters } = list;
  if (!countries?.length) return null;
  return (
    <Card>
      <SelectField
        label="Country"
        icon="flag-outline"
        placeholder="Choose a country"
        options={countries.map(({ code, name }) => ({ value: code, label: name }))}
        value={country?.code}
        onChange={(code) => updateFilters({ country: code })}
      />
      {trades.length > 0 && (
        <SelectField
          label="Trade"
          icon="boat-outline"
          options={[ALL_TRADES_OPTION, ...trades.map((name) => ({ value: name, label: name }))]}
          value={trade ?? ALL_TRADES_OPTION.value}
          onChange={(name) => updateFilters({ trade: name || undefined })}
        />
      )}
      {hasDirections && (
        <ChipGroup
          label="Direction"
          fill
          options={DIRECTION_OPTIONS}
          value={direction ?? 'BOTH'}
          onChange={(value) => updateFilters({ direction: value === 'BOTH' ? undefined : value })}
        />
      )}
    </Card>
  );
}
