import type { QuoteRequest } from './quoteDraft';

const WEB_PROTOCOLS = ['https:', 'http:'];
const EXTERNAL_PROTOCOLS = [...WEB_PROTOCOLS, 'mailto:', 'tel:'];

/** Where a URL may load: in the in-app browser, in another app, or nowhere. */
type UrlTarget = 'internal' | 'external' | 'blocked';

function parseUrl(url: string): URL | undefined {
  try {
    return new URL(url);
  } catch {
    return undefined;
  }
}

/** Undefined unless `url` is a valid HTTP or HTTPS URL. */
export function getWebOrigin(url: string): string | undefined {
  const parsedUrl = parseUrl(url);
  return parsedUrl && WEB_PROTOCOLS.includes(parsedUrl.protocol) ? parsedUrl.origin : undefined;
}

/** The contract with the portal, documented in docs/portal.md. */
function createPortalParameters(request: QuoteRequest): URLSearchParams {
  const parameters = new URLSearchParams({
    origin: request.origin.code,
    originKind: request.origin.kind,
    destination: request.destination.code,
    destinationKind: request.destination.kind,
    containerType: request.containerType,
    quantity: String(request.quantity),
    readyDate: request.readyDate,
    commodity: request.commodity,
  });
  if (request.temperatureC !== undefined) {
    parameters.set('temperatureC', String(request.temperatureC));
  }
  return parameters;
}

/** True when the portal would receive the same parameters for both. */
export function isSameRequest(first: QuoteRequest, second: QuoteRequest): boolean {
  return createPortalParameters(first).toString() === createPortalParameters(second).toString();
}

/** Keeps the query parameters and the fragment that `portalUrl` already has. */
export function createHandOffUrl(portalUrl: string, request: QuoteRequest): string {
  const url = new URL(portalUrl);
  createPortalParameters(request).forEach((value, name) => url.searchParams.set(name, value));
  return url.href;
}

/** `url` is internal when its scheme, host and port equal those of one of `trustedUrls`. */
export function getUrlTarget(url: string, trustedUrls: string[]): UrlTarget {
  const origin = getWebOrigin(url);
  if (origin && trustedUrls.map(getWebOrigin).includes(origin)) return 'internal';
  return EXTERNAL_PROTOCOLS.includes(parseUrl(url)?.protocol ?? '') ? 'external' : 'blocked';
}
