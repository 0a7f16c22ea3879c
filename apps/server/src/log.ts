import { DrizzleQueryError } from 'drizzle-orm';
import type { Request, RequestHandler, Response } from 'express';
import { pino, type DestinationStream, type Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Only the stack is kept: an error's other fields, and a failed query's message, quote the data. */
function redacted(error: unknown): string {
  if (error instanceof DrizzleQueryError) return redacted(error.cause);
  if (error instanceof AggregateError) return error.errors.map(redacted).join('\n');
  return String(error instanceof Error ? error.stack : error).replace(/\d{7,}/g, '[number]');
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: redacted } }, destination);
}

/** A line for each request, with its outcome but neither its address nor its headers. */
export function requestLog(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      err: redacted,
      req: ({ method }: Request) => method,
      res: ({ statusCode }: Response) => statusCode,
    },
  });
}
