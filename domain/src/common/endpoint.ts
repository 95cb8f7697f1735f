import type { z } from 'zod';

/** One JSON call of the API. The server, the app and the OpenAPI document all read this. */
export interface Endpoint<
  Input extends z.ZodTypeAny = z.ZodTypeAny,
  Output extends z.ZodTypeAny = z.ZodTypeAny,
> {
  method: 'get' | 'post' | 'put' | 'delete';
  /** Relative to `/api`. */
  path: string;
  summary: string;
  /** The JSON body of a POST or PUT, otherwise the query parameters. */
  input: Input;
  output: Output;
}

export function defineEndpoint<Input extends z.ZodTypeAny, Output extends z.ZodTypeAny>(
  endpoint: Endpoint<Input, Output>,
): Endpoint<Input, Output> {
  return endpoint;
}

export function hasRequestBody({ method }: Endpoint): boolean {
  return method === 'post' || method === 'put';
}
