import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { ListPage } from '../../components/Page';
import { SectionTitle } from '../../components/SectionTitle';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { getDeviceToday } from '../../utils/dateFormat';
import { HistoryCard } from './HistoryCard';
import { ScheduleForm, type ScheduleFormValues } from './ScheduleForm';
import {
  addHistoryEntry,
  removeHistoryEntries,
  selectScheduleHistory,
  type ScheduleQuery,
} from './scheduleSlice';
import { toSearchParams, type SearchParams } from './searchParams';

interface ScheduleSearchPageProps {
  onSearch: (params: SearchParams) => void;
}

export function ScheduleSearchPage({ onSearch }: ScheduleSearchPageProps): ReactElement {
  const dispatch = useAppDispatch();
  const history = useAppSelector(selectScheduleHistory);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  // It fills the form, so that the user can go back and change one value.
  const [repeatedSearch, setRepeatedSearch] = useState<ScheduleQuery>();

  function runSearch(values: ScheduleFormValues): void {
    const { origin, destination, dateMode: mode, startDate: start, weeks } = values;
    dispatch(addHistoryEntry({ ...values, searchedAt: new Date().toISOString() }));
    onSearch(toSearchParams({ from: origin.code, to: destination.code, mode, start, weeks }));
  }

  function repeatSearch(entry: ScheduleQuery): void {
    const today = getDeviceToday();
    const values = { ...entry, startDate: entry.startDate < today ? today : entry.startDate };
    dispatch(removeHistoryEntries([entry.id]));
    setRepeatedSearch(values);
    runSearch(values);
  }

  return (
    <>
      <ListPage
        header={
          <>
            <ScheduleForm
              key={repeatedSearch?.searchedAt}
              initialValues={repeatedSearch}
              onSubmit={runSearch}
            />
            {history.length > 0 && (
              <SectionTitle
                title="History"
                action={
                  <Button
                    variant="link"
                    label="Clear all"
                    onPress={() => setIsConfirmingClear(true)}
                  />
                }
              />
            )}
          </>
        }
        data={history}
        renderItem={({ item }) => (
          <HistoryCard
            entry={item}
            onPress={() => repeatSearch(item)}
            onDelete={() => dispatch(removeHistoryEntries([item.id]))}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon="time-outline" message="Your searches will appear here." />
        }
      />
      <ConfirmSheet
        title="Clear schedule history?"
        message="Your past searches are removed from this device."
        confirmLabel="Clear history"
        isOpen={isConfirmingClear}
        onConfirm={() => dispatch(removeHistoryEntries(history.map(({ id }) => id)))}
        onClose={() => setIsConfirmingClear(false)}
      />
    </>
  );
}
