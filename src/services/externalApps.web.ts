import { setStringAsync } from 'expo-clipboard';
import type { ExternalApps } from './externalApps';

const APP_LAUNCH_TIMEOUT_MS = 1000;

/** Returns false when a popup blocker refuses the tab. */
function openTab(url: string): boolean {
  // With the `noopener` feature, window.open returns null even when the tab has opened.
  const tab = window.open(url, '_blank');
  if (tab) tab.opener = null;
  return tab !== null;
}

/** Browsers do not report whether a scheme has a handler, but one that starts takes the focus. */
function launchApp(url: string): Promise<boolean> {
  return new Promise((resolve) => {
    const signal = AbortSignal.timeout(APP_LAUNCH_TIMEOUT_MS);
    signal.addEventListener('abort', () => resolve(false));
    window.addEventListener('blur', () => resolve(true), { signal });
    location.assign(url);
  });
}

export function createExternalApps(): ExternalApps {
  return {
    openUrl: async (url) => (/^https?:/.test(url) ? openTab(url) : launchApp(url)),
    // A page cannot open the browser's settings, so the PWA offers no such action.
    openSystemSettings: () => Promise.resolve(),
    copyText: (text) => setStringAsync(text),
  };
}
