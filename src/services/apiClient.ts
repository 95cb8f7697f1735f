import { hasRequestBody, type Endpoint } from '@fairlead/domain/common/endpoint';
import type { AxiosResponse, AxiosStatic } from 'axios';
import { z } from 'zod';
import type { NetworkMonitor } from './networkMonitor';

export const REQUEST_TIMEOUT_MS = 10_000;

export type ApiError =
  | { kind: 'offline' | 'unreachable' | 'timeout' | 'cancelled' | 'rateLimited' | 'server' }
  | { kind: 'notFound' | 'rejected'; detail?: string };

export type ApiResult<Data> = { ok: true; data: Data } | { ok: false; error: ApiError };

export interface ApiClient {
  /** Never rejects: every failure is an `ApiError`. */
  send<Input extends z.ZodTypeAny, Output extends z.ZodTypeAny>(
    endpoint: Endpoint<Input, Output>,
    input: z.input<Input>,
  ): Promise<ApiResult<z.output<Output>>>;
  cancelAll(): void;
}

const problemSchema = z.object({ detail: z.string() });

function parseResponse(schema: z.ZodTypeAny, response: AxiosResponse<unknown>): ApiResult<unknown> {
  const { status, data } = response;
  if (status >= 500) return { ok: false, error: { kind: 'server' } };
  if (status === 429) return { ok: false, error: { kind: 'rateLimited' } };
  if (status >= 400) {
    const detail = problemSchema.safeParse(data).data?.detail;
    return { ok: false, error: { kind: status === 404 ? 'notFound' : 'rejected', detail } };
  }
  const body = schema.safeParse(status === 204 ? undefined : data);
  // A success outside the contract came from something else, such as a Wi-Fi sign-in page.
  return body.success
    ? { ok: true, data: body.data }
    : { ok: false, error: { kind: 'unreachable' } };
}

/** The PWA draws its stored Dashboard before it needs axios. The download counts to the timeout. */
function importAxios(signal: AbortSignal): Promise<AxiosStatic> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', reject);
    import('axios').then((axiosModule) => resolve(axiosModule.default), reject);
  });
}

export function createApiClient(apiUrl: string, network: NetworkMonitor): ApiClient {
  const pendingRequests = new Set<AbortController>();

  async function sendRequest(
    endpoint: Endpoint,
    input: unknown,
    signal: AbortSignal,
  ): Promise<ApiResult<unknown>> {
    try {
      const axios = await importAxios(signal);
      const response = await axios.request({
        baseURL: apiUrl,
        validateStatus: null,
        method: endpoint.method,
        url: endpoint.path,
        signal,
        ...(hasRequestBody(endpoint) ? { data: input } : { params: input }),
      });
      return parseResponse(endpoint.output, response);
    } catch {
      if (signal.aborted) return { ok: false, error: { kind: 'timeout' } };
      return { ok: false, error: { kind: (await network.isOnline()) ? 'unreachable' : 'offline' } };
    }
  }

  return {
    async send(endpoint, input) {
      const request = new AbortController();
      pendingRequests.add(request);
      // Android reports axios's own timeout as a network error, which looks like being offline.
      const timer = setTimeout(() => request.abort(), REQUEST_TIMEOUT_MS);
      const result = await sendRequest(endpoint, input, request.signal);
      clearTimeout(timer);
      const wasCancelled = !pendingRequests.delete(request);
      return wasCancelled ? { ok: false, error: { kind: 'cancelled' } } : result;
    },
    cancelAll() {
      for (const request of pendingRequests) request.abort();
      pendingRequests.clear();
    },
  };
}
