import type { Clock } from '@fairlead/domain/freeTime/clocks';
import type { ReactElement } from 'react';
import { Text } from '../../components/Text';

/** Names the separate clock that has no tariff. `clocks` must be computed with a gate-out date. */
export function MissingClockNote({ clocks }: { clocks: Clock[] }): ReactElement | null {
  const [clock] = clocks;
  if (!clock || clock.kind === 'COMBINED' || clocks.length > 1) return null;
  return (
    <Text variant="detail" color="muted">
      {clock.kind === 'DEMURRAGE' ? 'Detention' : 'Demurrage'} is not included, because no published
      tariff fits.
    </Text>
  );
}
