import type { ApiError } from './apiClient';

const MESSAGES: Record<ApiError['kind'], string> = {
  offline: 'You are offline.',
  unreachable: 'Cannot reach the server. Check your connection.',
  timeout: 'The server took too long to answer.',
  cancelled: 'The request was cancelled.',
  rateLimited: 'Too many requests. Try again in a few minutes.',
  server: 'The service is unavailable right now.',
  notFound: 'Nothing was found.',
  rejected: 'The server did not accept this request.',
};

export function getApiErrorMessage(error: ApiError): string {
  return ('detail' in error && error.detail) || MESSAGES[error.kind];
}
