import { randomUUID } from 'node:crypto';
import type { RequestListener } from 'node:http';
import express, { urlencoded, type Request } from 'express';
import { renderQuotePage, renderSignInPage, TEST_LOGIN } from './pages';

const QUOTE_PATH = '/quote';

function getQueryParameters(request: Request): URLSearchParams {
  return new URL(request.originalUrl, 'http://localhost').searchParams;
}

/** A stand-in for the carrier's customer portal. The app's portal address is its `/quote`. */
export function createPortalListener(): RequestListener {
  const sessionCookie = `portal_session=${randomUUID()}`;
  const app = express();

  app.get('/', (_request, response) => response.redirect(QUOTE_PATH));

  app.get(QUOTE_PATH, (request, response) => {
    const isSignedIn = request.headers.cookie?.split('; ').includes(sessionCookie);
    response.send(isSignedIn ? renderQuotePage(getQueryParameters(request)) : renderSignInPage());
  });

  app.post(QUOTE_PATH, urlencoded(), (request, response) => {
    const { email, password } = (request.body ?? {}) as Record<string, unknown>;
    if (email !== TEST_LOGIN.email || password !== TEST_LOGIN.password) {
      response.status(401).send(renderSignInPage('Wrong e-mail or password.'));
      return;
    }
    response.setHeader('Set-Cookie', `${sessionCookie}; HttpOnly; SameSite=Lax`);
    response.redirect(303, `${QUOTE_PATH}?${getQueryParameters(request).toString()}`);
  });

  return app;
}
