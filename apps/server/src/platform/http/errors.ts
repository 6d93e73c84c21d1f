import type { ErrorBody } from '@ferreteria/contract';
import { adminErrorStatuses } from '@ferreteria/contract/admin';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { isUnreachable } from '../database/failures';
import { Refusal } from '../refusal';

function asRefusal(error: unknown, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const status =
    error instanceof Error && 'statusCode' in error && String(Reflect.get(error, 'code')).startsWith('FST_')
      ? Number(error.statusCode)
      : 500;
  if (status === 413)
    return new Refusal('too_large', {
      message: `the body is over ${request.routeOptions.bodyLimit} bytes`,
      details: { maxBytes: request.routeOptions.bodyLimit },
    });
  if (status < 500 && error instanceof Error)
    return new Refusal('invalid_request', { message: error.message.slice(0, 200) });
  if (request.raw.readableAborted) return new Refusal('invalid_request');
  request.log.error({ err: error, route: request.routeOptions.url }, 'a request failed');
  return new Refusal(isUnreachable(error) ? 'unavailable' : 'internal');
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply) {
  const { code, message, particulars } = asRefusal(error, request);
  const body: ErrorBody = {
    error: { code, message, fields: particulars.fields, details: particulars.details },
  };
  return reply.code(adminErrorStatuses[code]).type('application/json').send(body);
}
