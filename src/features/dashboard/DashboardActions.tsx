import { useState, type ReactElement } from 'react';
import { ChipGroup } from '../../components/ChipGroup';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { createOptions } from '../../components/option';
import { SectionTitle } from '../../components/SectionTitle';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { toggleItem } from '../../utils/toggleItem';
import {
  selectDashboardPrefs,
  updateDashboardPrefs,
  type CardField,
  type DashboardSort,
} from './dashboardSlice';

const FIELD_OPTIONS = createOptions<CardField>({
  ETA: 'ETA',
  VESSEL: 'Vessel',
  LAST_EVENT: 'Last event',
  PROGRESS: 'Progress',
});

const SORT_OPTIONS = createOptions<DashboardSort>({
  ETA: 'ETA',
  UPDATED: 'Last update',
  MANUAL: 'Manual order',
});

/** The header buttons: the view toggle and Customise. */
export function DashboardActions(): ReactElement {
  const dispatch = useAppDispatch();
  const { fields, sort, view } = useAppSelector(selectDashboardPrefs);
  const [isCustomising, setIsCustomising] = useState(false);
  const isCardView = view === 'CARDS';

  return (
    <>
      <IconButton
        icon={isCardView ? 'list-outline' : 'albums-outline'}
        label={isCardView ? 'Show as list' : 'Show as cards'}
        onPress={() => dispatch(updateDashboardPrefs({ view: isCardView ? 'LIST' : 'CARDS' }))}
      />
      <IconButton icon="options-outline" label="Customise" onPress={() => setIsCustomising(true)} />
      <Sheet title="Customise" isOpen={isCustomising} onClose={() => setIsCustomising(false)}>
        <Column>
          <SectionTitle title="Show on cards" />
          {FIELD_OPTIONS.map(({ value, label }) => (
            <SwitchRow
              key={value}
              label={label}
              value={fields.includes(value)}
              onChange={() => dispatch(updateDashboardPrefs({ fields: toggleItem(fields, value) }))}
            />
          ))}
        </Column>
        <SectionTitle title="Sort by" />
        <ChipGroup
          fill
          label="Sort by"
          isLabelHidden
          options={SORT_OPTIONS}
          value={sort}
          onChange={(newSort) => dispatch(updateDashboardPrefs({ sort: newSort }))}
        />
      </Sheet>
    </>
  );
}
