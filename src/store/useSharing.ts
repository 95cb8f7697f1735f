import type { SharedFile } from '../services/sharing';
import { showErrorToast, showToast } from '../utils/toast';
import { useServices } from './hooks';

interface SharingActions {
  /** `linkPath`, such as `/news/12`, is appended as a link that opens the same screen. */
  shareText: (text: string, linkPath?: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
}

const SHARING_FAILED_MESSAGE = 'Could not share. Try again.';

export function useSharing(): SharingActions {
  const { sharing, config } = useServices();
  return {
    async shareText(text, linkPath) {
      try {
        const message = linkPath ? `${text}\n\n${new URL(linkPath, config.apiUrl).href}` : text;
        if ((await sharing.shareText(message)) === 'copied') showToast('Copied to the clipboard.');
      } catch {
        showErrorToast(SHARING_FAILED_MESSAGE);
      }
    },
    async shareFile(file) {
      try {
        await sharing.shareFile(file);
      } catch {
        showErrorToast(SHARING_FAILED_MESSAGE);
      }
    },
  };
}
