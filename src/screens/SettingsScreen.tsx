import type { ReactElement } from 'react';
import { ScrollPage } from '../components/Page';
import { SectionTitle } from '../components/SectionTitle';
import { DeleteLocalData } from '../features/settings/DeleteLocalData';
import { DisplaySettings } from '../features/settings/DisplaySettings';
import { Screen } from './navigation/Screen';

export default function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <ScrollPage>
        <SectionTitle title="Display" />
        <DisplaySettings />
        <SectionTitle title="Your data" />
        <DeleteLocalData />
      </ScrollPage>
    </Screen>
  );
}
