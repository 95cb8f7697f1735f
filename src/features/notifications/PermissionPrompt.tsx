import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectIsPromptDismissed,
  selectPermission,
  updateNotifications,
} from './notificationsSlice';
import { requestPermission } from './permissionThunks';

/** Offers notifications until the user has answered the system's prompt or dismissed this card. */
export function PermissionPrompt(): ReactElement | null {
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectPermission);
  const isDismissed = useAppSelector(selectIsPromptDismissed);
  if (permission !== 'undetermined' || isDismissed) return null;

  return (
    <Card>
      <ListRow
        icon="notifications-outline"
        title="Get news as it is published"
        subtitle="Only from your categories."
      />
      <Row wrap>
        <Button
          fill
          variant="neutral"
          label="Not now"
          onPress={() => dispatch(updateNotifications({ isPromptDismissed: true }))}
        />
        <Button
          fill
          variant="tinted"
          label="Notify me"
          onPress={() => dispatch(requestPermission())}
        />
      </Row>
    </Card>
  );
}
