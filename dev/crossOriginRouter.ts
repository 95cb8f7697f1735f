import cors from 'cors';
import { Router } from 'express';

/** In development, Expo serves the web app from another port than the API's. */
export function createCrossOriginRouter(): Router {
  return Router().use(cors(), (_request, response, next) => {
    response.set('Cross-Origin-Resource-Policy', 'cross-origin');
    next();
  });
}
