import { hasRequestBody, type Endpoint } from '@fairlead/domain/common/endpoint';
import { z } from 'zod';
import { zodToJsonSchema } from 'zod-to-json-schema';

interface JsonSchema {
  properties?: Record<string, object>;
  required?: string[];
}

function toJsonSchema(schema: z.ZodTypeAny): JsonSchema {
  const jsonSchema = zodToJsonSchema(schema as z.ZodType<unknown>, {
    $refStrategy: 'none',
    pipeStrategy: 'input',
    // A later release may add fields to any object.
    removeAdditionalStrategy: 'strict',
  });
  delete jsonSchema.$schema;
  return jsonSchema as JsonSchema;
}

export function describeContent(
  description: string,
  mediaType: string,
  schema: z.ZodTypeAny = z.unknown(),
): object {
  return { description, content: { [mediaType]: { schema: toJsonSchema(schema) } } };
}

const problemSchema = z.object({ title: z.string(), status: z.number().int(), detail: z.string() });

export function describeResponses(responses: Record<number, object>): object {
  return {
    ...responses,
    default: describeContent(
      'An error, with its cause in detail',
      'application/problem+json',
      problemSchema,
    ),
  };
}

export function describeQueryParameters(inputSchema: z.ZodTypeAny): object[] {
  const { properties = {}, required = [] } = toJsonSchema(inputSchema);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
}

export function describeEndpoint(endpoint: Endpoint): object {
  const { summary, input, output } = endpoint;
  const request = hasRequestBody(endpoint)
    ? { requestBody: describeContent('The input', 'application/json', input) }
    : { parameters: describeQueryParameters(input) };
  const responses = output.isOptional()
    ? describeResponses({ 204: { description: 'Done' } })
    : describeResponses({ 200: describeContent('The answer', 'application/json', output) });
  return { summary, ...request, responses };
}
