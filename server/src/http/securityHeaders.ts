import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { RequestHandler } from 'express';
import helmet from 'helmet';

/** The web build lists here the origins that it calls besides its own: the crash report host. */
export const CONNECT_ORIGINS_FILE = 'connect-origins.json';

function readConnectOrigins(pwaDirectory: string): string[] {
  const filePath = path.join(pwaDirectory, CONNECT_ORIGINS_FILE);
  return existsSync(filePath) ? (JSON.parse(readFileSync(filePath, 'utf8')) as string[]) : [];
}

export function createSecurityHeaders(pwaDirectory: string): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        connectSrc: ["'self'", ...readConnectOrigins(pwaDirectory)],
        imgSrc: ["'self'", 'data:', 'blob:'],
        // React Native Web creates its style sheets at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
      },
    },
  });
}
