/** The PWA opens the portal in a browser tab, whose cookies belong to the portal's own origin. */
export function PortalCookieCleaner(): null {
  return null;
}
