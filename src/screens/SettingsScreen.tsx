import type { ReactElement } from 'react';
import { ScrollPage } from '../components/Page';
import { SectionTitle } from '../components/SectionTitle';
import { NotificationSettings } from '../features/notifications/NotificationSettings';
import { MapAppSetting } from '../features/offices/MapAppSetting';
import { DeleteLocalData } from '../features/settings/DeleteLocalData';
import { DisplaySettings } from '../features/settings/DisplaySettings';
import { Screen } from './navigation/Screen';

export default function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <ScrollPage>
        <SectionTitle title="Display" />
        <DisplaySettings />
        <SectionTitle title="Notifications" />
        <NotificationSettings />
        <SectionTitle title="Maps" />
        <MapAppSetting />
        <SectionTitle title="Your data" />
        <DeleteLocalData />
      </ScrollPage>
    </Screen>
  );
}
