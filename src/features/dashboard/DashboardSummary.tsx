import type { ReactElement } from 'react';
import { createOptions } from '../../components/option';
import { SummaryStrip } from '../../components/SummaryStrip';
import { filterItems, type DashboardFilter, type DashboardItem } from './dashboardItems';

const FILTER_OPTIONS = createOptions<DashboardFilter>({
  all: 'Watched',
  due: 'Due this week',
  attention: 'Need attention',
});

interface DashboardSummaryProps {
  items: DashboardItem[];
  filter: DashboardFilter | undefined;
  onFilterChange: (filter: DashboardFilter | undefined) => void;
}

export function DashboardSummary({
  items,
  filter,
  onFilterChange,
}: DashboardSummaryProps): ReactElement {
  return (
    <SummaryStrip
      items={FILTER_OPTIONS.map(({ value, label }) => {
        const count = filterItems(items, value).length;
        const isSelected = value === filter;
        return {
          label,
          count,
          color: value === 'attention' && count > 0 ? 'warning' : undefined,
          isSelected,
          onPress: () => onFilterChange(isSelected ? undefined : value),
        };
      })}
    />
  );
}
