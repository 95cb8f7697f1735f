import { setStringAsync } from 'expo-clipboard';
import type { Sharing } from './sharing';

function ignoreDismissal(error: Error): void {
  if (error.name !== 'AbortError') throw error;
}

export function createSharing(): Sharing {
  return {
    async shareText(text) {
      if ('share' in navigator) {
        await navigator.share({ text }).catch(ignoreDismissal);
        return 'shared';
      }
      await setStringAsync(text);
      return 'copied';
    },
    shareFile({ name, mimeType, content }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
    },
    // Downloads belong to the user; the browser keeps no copy for the app.
    deleteSharedFiles() {},
  };
}
