import { setStringAsync } from 'expo-clipboard';
import { openSettings, openURL } from 'expo-linking';

export interface ExternalApps {
  /** Resolves to false when no app handles the URL. */
  openUrl(url: string): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  copyText(text: string): Promise<boolean>;
}

export function createExternalApps(): ExternalApps {
  return {
    // canOpenURL needs every scheme declared natively, whereas openURL simply rejects.
    openUrl: (url) =>
      openURL(url)
        .then(() => true)
        .catch(() => false),
    openSystemSettings: openSettings,
    copyText: (text) => setStringAsync(text),
  };
}
