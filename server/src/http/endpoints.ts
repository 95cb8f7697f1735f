import { hasRequestBody, type Endpoint } from '@fairlead/domain/common/endpoint';
import type { Request, Router } from 'express';
import type { z } from 'zod';
import { HttpProblem } from './problem';

const MAX_REPORTED_ISSUES = 5;

/** Answers 400, naming each parameter that is wrong. */
export function parseInput<Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, unknown>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const messages = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) => `${path.join('.') || 'request'}: ${message}`);
  throw new HttpProblem(400, messages.join('; '));
}

/** Validates the endpoint's input and sends what `handleInput` returns: JSON, or 204 for nothing. */
export function addEndpoint<Input extends z.ZodTypeAny, Output extends z.ZodTypeAny>(
  router: Router,
  endpoint: Endpoint<Input, Output>,
  handleInput: (
    input: z.output<Input>,
    request: Request,
  ) => z.output<Output> | Promise<z.output<Output>>,
): void {
  router[endpoint.method](endpoint.path, async (request, response) => {
    const input: unknown = hasRequestBody(endpoint) ? request.body : request.query;
    const output: unknown = await handleInput(
      parseInput<z.output<Input>>(endpoint.input, input),
      request,
    );
    if (output === undefined) response.status(204).end();
    else response.json(output);
  });
}
