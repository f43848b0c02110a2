import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** Logs one line per request, when it completes. The line for its start is at debug level. */
export class AccessLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'request started');
  }

  override requestCompleted(
    error: Error | null,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) reply.log.warn({ ...fields, err: error }, 'response failed');
    else reply.log.info(fields, 'request completed');
  }
}
