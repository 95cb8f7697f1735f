import { createHandOffUrl, getWebOrigin } from '@fairlead/domain/quotations/portalUrls';
import type { QuoteDraft } from '@fairlead/domain/quotations/quoteDraft';
import type { ReactNode } from 'react';
import { useServices } from '../../store/hooks';
import { showErrorToast } from '../../utils/toast';
import { usePortal } from './usePortal';
import { useQuoteDrafts } from './useQuoteDrafts';

interface HandOff {
  handOffDraft: (draft: QuoteDraft) => Promise<void>;
  portalModal: ReactNode;
}

export function useHandOff(): HandOff {
  const { config, network } = useServices();
  const { recordHandOff } = useQuoteDrafts();
  const { openPortal, portalModal } = usePortal();

  async function handOffDraft(draft: QuoteDraft): Promise<void> {
    const { portalUrl = '' } = config;
    if (!getWebOrigin(portalUrl)) {
      showErrorToast('The carrier has not connected its portal to this app. Your draft is saved.');
    } else if (!(await network.isOnline())) {
      showErrorToast('You are offline. Your draft is saved.');
    } else {
      openPortal({
        url: createHandOffUrl(portalUrl, draft),
        onOpened: () => recordHandOff(draft.id),
      });
    }
  }

  return { handOffDraft, portalModal };
}
