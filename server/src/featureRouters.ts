import type { RouterFactory } from './context';

export const FEATURE_ROUTERS: RouterFactory[] = [];
