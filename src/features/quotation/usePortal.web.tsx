import { useRef, useState } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useServices } from '../../store/hooks';
import type { Portal, PortalRequest } from './usePortal';

const DOUBLE_TAP_INTERVAL_MS = 1000;

export function usePortal(): Portal {
  const { externalApps } = useServices();
  const [blockedRequest, setBlockedRequest] = useState<PortalRequest>();
  const lastRequest = useRef({ url: '', timestamp: 0 });

  async function openTab(request: PortalRequest): Promise<void> {
    const isOpened = await externalApps.openUrl(request.url);
    setBlockedRequest(isOpened ? undefined : request);
    if (isOpened) request.onOpened();
  }

  function openPortal(request: PortalRequest): void {
    const { url, timestamp } = lastRequest.current;
    if (url === request.url && Date.now() - timestamp < DOUBLE_TAP_INTERVAL_MS) return;
    lastRequest.current = { url: request.url, timestamp: Date.now() };
    void openTab(request);
  }

  return {
    openPortal,
    portalModal: blockedRequest && (
      <Sheet isOpen title="Open the portal" onClose={() => setBlockedRequest(undefined)}>
        <Text color="muted">
          Your draft is saved, but your browser blocked the new tab. If it does so again, allow
          pop-ups for this site.
        </Text>
        <Button icon="open-outline" label="Open portal" onPress={() => openTab(blockedRequest)} />
      </Sheet>
    ),
  };
}
