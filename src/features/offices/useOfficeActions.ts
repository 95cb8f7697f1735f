import { createEmailUrl, createPhoneUrl } from '@fairlead/domain/offices/contactUrls';
import type { Office } from '@fairlead/domain/offices/office';
import { useServices } from '../../store/hooks';
import { showErrorToast, showToast } from '../../utils/toast';
import { createMapUrls, type ChosenMapApp } from './mapApps';
import { createEmailSubject, formatOfficeAddress } from './officeText';

interface OfficeActions {
  callOffice: () => Promise<void>;
  composeEmail: (reference?: string) => Promise<void>;
  openMap: (mapApp: ChosenMapApp) => Promise<void>;
}

interface ClipboardFallback {
  text: string;
  failureMessage: string;
  copiedMessage: string;
}

export function useOfficeActions(office: Office): OfficeActions {
  const { externalApps } = useServices();

  async function openUrlOrCopy(urls: string[], fallback: ClipboardFallback): Promise<void> {
    for (const url of urls) {
      if (await externalApps.openUrl(url)) return;
    }
    const isCopied = await externalApps.copyText(fallback.text).catch(() => false);
    if (isCopied) showToast(`${fallback.failureMessage} ${fallback.copiedMessage}`);
    else showErrorToast(fallback.failureMessage);
  }

  return {
    callOffice: () =>
      openUrlOrCopy([createPhoneUrl(office.phone)], {
        text: office.phone,
        failureMessage: 'No phone app opened.',
        copiedMessage: 'The number was copied.',
      }),
    composeEmail: (reference) =>
      openUrlOrCopy([createEmailUrl(office.email, createEmailSubject(reference))], {
        text: office.email,
        failureMessage: 'No mail app opened.',
        copiedMessage: 'The e-mail address was copied.',
      }),
    openMap: (mapApp) =>
      openUrlOrCopy(createMapUrls(mapApp, office), {
        text: formatOfficeAddress(office),
        failureMessage: 'No map app opened.',
        copiedMessage: 'The address was copied.',
      }),
  };
}
