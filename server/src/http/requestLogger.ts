import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** URLs and headers carry references and signatures, so only the matched route pattern is logged. */
function describeRequest(request: Request, response: Response, defaults: object): object {
  return {
    method: request.method,
    route: (request.route as { path: string } | undefined)?.path,
    status: response.statusCode,
    responseTime: (defaults as { responseTime: number }).responseTime,
  };
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    serializers: { req: () => undefined },
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _error, defaults: object) =>
      describeRequest(request, response, defaults),
  });
}
