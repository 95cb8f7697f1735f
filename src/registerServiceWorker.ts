import { subscribeToForeground } from './utils/appState';
import { showActionToast } from './utils/toast';

/** Lets the PWA start offline. A new version takes over at the next load, so no form is lost. */
export function registerServiceWorker(): void {
  // Phones have none, and browsers offer it on HTTPS and localhost only.
  if (!('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  let hasInstalledVersion = serviceWorker.controller !== null;

  serviceWorker.addEventListener('controllerchange', () => {
    if (hasInstalledVersion) {
      showActionToast('A new version is ready.', {
        label: 'Reload',
        onPress: () => location.reload(),
      });
    }
    hasInstalledVersion = true;
  });

  async function installLatestVersion(): Promise<void> {
    try {
      await (await serviceWorker.register('/sw.js')).update();
    } catch {
      // Offline. The next return to the foreground tries again.
    }
  }
  void installLatestVersion();
  subscribeToForeground(() => void installLatestVersion());
}
