import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { Column } from '../../components/Layout';
import { createOptions } from '../../components/option';
import { SelectField } from '../../components/SelectField';
import {
  createDateFormatter,
  DATE_FORMATS,
  getDeviceToday,
  type DateFormat,
} from '../../utils/dateFormat';
import type { ThemePreference } from '../preferences/preferencesSlice';
import { usePreferences } from '../preferences/usePreferences';

const THEME_OPTIONS = createOptions<ThemePreference>({
  system: 'System',
  light: 'Light',
  dark: 'Dark',
});

const DATE_FORMAT_DESCRIPTIONS: Record<DateFormat, string> = {
  'D MMM YYYY': 'Day, month name, year',
  'MMM D, YYYY': 'Month name, day, year',
  'DD/MM/YYYY': 'Day/month/year',
  'MM/DD/YYYY': 'Month/day/year',
  'YYYY-MM-DD': 'Year-month-day',
};

export function DisplaySettings(): ReactElement {
  const { theme, dateFormat, updatePreferences } = usePreferences();
  const dateFormatOptions = DATE_FORMATS.map((format) => ({
    value: format,
    label: createDateFormatter(format).formatDate(getDeviceToday()),
    description: DATE_FORMAT_DESCRIPTIONS[format],
  }));

  return (
    <Card>
      <Column gap="md">
        <ChipGroup
          fill
          label="Theme"
          options={THEME_OPTIONS}
          value={theme}
          onChange={(value) => updatePreferences({ theme: value })}
        />
        <SelectField
          label="Date format"
          icon="calendar-outline"
          options={dateFormatOptions}
          value={dateFormat}
          onChange={(value) => updatePreferences({ dateFormat: value })}
        />
      </Column>
    </Card>
  );
}
