import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import type { PermissionStatus } from '../../services/notifier';
import { useAppDispatch, useAppSelector, useServices } from '../../store/hooks';
import type { Tone } from '../../theme/colors';
import {
  selectAreShipmentAlertsEnabled,
  selectPermission,
  updateNotifications,
} from './notificationsSlice';
import { requestPermission } from './permissionThunks';

const PERMISSION_PILLS: Record<PermissionStatus, { label: string; tone: Tone }> = {
  granted: { label: 'Allowed', tone: 'good' },
  denied: { label: 'Blocked', tone: 'warning' },
  undetermined: { label: 'Not set up', tone: 'neutral' },
  unsupported: { label: 'Unavailable', tone: 'neutral' },
};

function DeniedBanner(): ReactElement {
  const { externalApps } = useServices();
  // A page cannot open the browser's settings.
  const content =
    Platform.OS === 'web'
      ? { message: 'Notifications are blocked. Allow them in your browser’s site settings.' }
      : {
          message: 'Notifications are blocked.',
          action: { label: 'Open settings', onPress: () => void externalApps.openSystemSettings() },
        };
  return <Notice role="status" tone="warning" icon="notifications-off-outline" {...content} />;
}

export function NotificationSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectPermission);
  const areAlertsEnabled = useAppSelector(selectAreShipmentAlertsEnabled);

  function handleAlertsChange(areShipmentAlertsEnabled: boolean): void {
    dispatch(updateNotifications({ areShipmentAlertsEnabled }));
    if (areShipmentAlertsEnabled) void dispatch(requestPermission());
  }

  return (
    <Card>
      <Row spread wrap>
        <Text weight="medium">Permission</Text>
        {permission && <Pill {...PERMISSION_PILLS[permission]} />}
      </Row>
      {permission === 'denied' && <DeniedBanner />}
      {permission === 'unsupported' && (
        <Notice
          tone="neutral"
          icon="information-circle-outline"
          message="This browser cannot show notifications. On an iPhone, add Fairlead to the Home Screen first."
        />
      )}
      {permission === 'undetermined' && (
        <Button
          variant="tinted"
          icon="notifications-outline"
          label="Allow notifications"
          onPress={() => dispatch(requestPermission())}
        />
      )}
      <Divider />
      <SwitchRow
        label="Shipment alerts"
        description="ETA changes, rolled vessels, milestones and a reminder before the last free day."
        value={areAlertsEnabled}
        onChange={handleAlertsChange}
      />
    </Card>
  );
}
