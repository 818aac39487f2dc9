import { pipeline } from 'node:stream/promises';
import { gzipSync } from 'node:zlib';
import type { RequestHandler, Response, Router } from 'express';
import type { Endpoint } from '@dustline/core/api/endpoint';
import { MINUTE_MS } from '@dustline/core/time';
import type { Caller } from '@dustline/region/fairQueue';
import { JsonParts, JsonText } from '../bulk/jsonText';
import type { ServerContext } from '../config/context';
import type { Call, Controller } from '../controllers/controller';
import { holdSlot, inTurn } from '../middleware/admission';
import { contextOf, refuseSignedOutFirst, requireSession } from '../middleware/auth';
import { limitRate, type RateLimit } from '../middleware/rateLimiter';
import { mayBeLarge, parseInput, receiveBody } from '../middleware/validation';
import type { Session } from '../models/session.model';
import { sendBundle, type Bundle } from './sendBundle';

export type RouteMount = (router: Router, context: ServerContext) => void;

interface RouteOptions<E extends Endpoint> {
  /** Calls a minute for each rider, counted before the body is read. */
  perMinute?: number;
  /** Further limits, which can count by the checked input. */
  limits?: RateLimit<Call<E> & { caller: Caller }>[];
  /** Its answer may take megabytes, however small its body. */
  largeAnswer?: boolean;
  /** It does not wait for the rider's other calls, which bad signal may have stalled. */
  urgent?: boolean;
  /** It reads only the map, so it is worked out while the session is looked up. */
  mapOnly?: boolean;
}

const ENVELOPE = { start: '{"success":true,"data":', end: '}' };
/** Shorter answers are not worth compressing, and longer ones would hold up the main thread. */
const COMPRESSED_AT_ONCE_CHARS = { min: 1024, max: 32_768 };
/** A quarter quicker than the usual level, for a twentieth more bytes. */
const QUICK_GZIP = { level: 4, windowBits: 13, memLevel: 6 };

/** For a short answer, handing it to another thread and back takes longer than compressing it. */
function sendText(response: Response, text: string): void {
  const { min, max } = COMPRESSED_AT_ONCE_CHARS;
  if (text.length < min || text.length > max || !response.req.acceptsEncodings('gzip')) {
    response.send(text);
    return;
  }
  const gzipped = gzipSync(text, QUICK_GZIP);
  response.vary('Accept-Encoding').setHeader('Content-Encoding', 'gzip').end(gzipped);
}

async function sendData(
  { paced, caller }: ServerContext,
  response: Response,
  data: unknown,
): Promise<void> {
  // A phone's HTTP cache would keep the answer on disk, even after its account is deleted.
  response.set('Cache-Control', 'no-store').type('json');
  const send = (json: string): void => sendText(response, ENVELOPE.start + json + ENVELOPE.end);
  // One long answer may be ready for many riders at the same moment.
  if (data instanceof JsonText) return paced(() => send(data.text), caller);
  if (!(data instanceof JsonParts)) return send(JSON.stringify(data));
  await pipeline(async function* () {
    yield ENVELOPE.start;
    yield* data.parts;
    yield ENVELOPE.end;
  }, response).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}

export function route<E extends Endpoint>(
  endpoint: E,
  controller: Controller<E>,
  { perMinute = 300, limits = [], largeAnswer, urgent, mapOnly }: RouteOptions<E> = {},
): RouteMount {
  return (router, context) => {
    const limiter = <Counted>(limit: RateLimit<Counted>, label: string | number): RequestHandler =>
      limitRate(limit, `${endpoint.method}${endpoint.path}:${label}`, context);
    const guards = endpoint.public
      ? []
      : [
          requireSession(context, mapOnly),
          limiter<Session>(
            { limit: perMinute, windowMs: MINUTE_MS, per: (call) => call.userId },
            'rider',
          ),
        ];
    const { calls, largeCalls } = context.queues;
    const slot = holdSlot((request) =>
      largeAnswer || (endpoint.largeBody && mayBeLarge(request)) ? largeCalls : calls,
    );
    const answer: RequestHandler = async (request, response) => {
      const share = contextOf(context, request, response);
      const data = await controller(share, response.locals as Call<E>);
      if (mapOnly) await response.locals.resuming;
      await (endpoint.bundled
        ? sendBundle(response, data as Bundle)
        : sendData(share, response, data));
    };
    router[endpoint.method](endpoint.path, [
      ...guards,
      ...(urgent ? [] : [slot]),
      ...receiveBody(endpoint),
      inTurn(context),
      parseInput(endpoint),
      ...limits.map(limiter),
      answer,
      ...(mapOnly ? [refuseSignedOutFirst] : []),
    ]);
  };
}
