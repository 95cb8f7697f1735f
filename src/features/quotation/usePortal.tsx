import { useState, type ReactNode } from 'react';
import { PortalBrowser } from './PortalBrowser';

export interface PortalRequest {
  url: string;
  onOpened: () => void;
}

export interface Portal {
  openPortal: (request: PortalRequest) => void;
  /** The caller renders this. */
  portalModal: ReactNode;
}

export function usePortal(): Portal {
  const [request, setRequest] = useState<PortalRequest>();
  return {
    openPortal: setRequest,
    portalModal: request && <PortalBrowser {...request} onClose={() => setRequest(undefined)} />,
  };
}
