import express, { type RequestHandler } from 'express';
import type { Endpoint } from '@dustline/core/api/endpoint';
import { parseOrRefuse, Refusal } from '@dustline/core/api/errors';
import { readJson } from '@dustline/core/api/json';

const SMALL_BODY_BYTES = 256 * 1024;
const LARGE_BODY_BYTES = 16 * 1024 * 1024;
const LARGE_BODIES_AT_ONCE = { rider: 4, server: 32 };

// A body is JSON whatever it claims to be. The limit applies after decompression.
const receiveText = (limit: number): RequestHandler => express.text({ limit, type: () => true });

/** Holds a rider once for each large body of theirs that is in this process's memory. */
const uploaders: string[] = [];

const admitLargeBody: RequestHandler = ({ headers }, response, next) => {
  const isSizeUnknown = headers['content-encoding'] ?? headers['transfer-encoding'];
  const mayBeLarge = isSizeUnknown || Number(headers['content-length']) > SMALL_BODY_BYTES;
  if (!mayBeLarge || response.closed) return next();
  const { userId } = response.locals;
  if (uploaders.filter((id) => id === userId).length >= LARGE_BODIES_AT_ONCE.rider) {
    throw new Refusal('rate_limited', 'Too many long routes are on their way. Try again shortly.');
  }
  if (uploaders.length >= LARGE_BODIES_AT_ONCE.server) {
    throw new Refusal('unavailable', 'The server is busy with other routes. Try again shortly.');
  }
  uploaders.push(userId);
  response.on('close', () => uploaders.splice(uploaders.indexOf(userId), 1));
  next();
};

export function parseInput(endpoint: Endpoint): RequestHandler[] {
  const check: RequestHandler = (request, { locals }, next) => {
    for (const part of ['params', 'query'] as const) {
      const schema = endpoint[part];
      if (schema) locals[part] = parseOrRefuse(schema, request[part]);
    }
    const json: string = request.body || '{}';
    if (endpoint.body) locals.body = endpoint.largeBody ? json : readJson(endpoint.body, json);
    next();
  };
  if (endpoint.largeBody) return [admitLargeBody, receiveText(LARGE_BODY_BYTES), check];
  return endpoint.body ? [receiveText(SMALL_BODY_BYTES), check] : [check];
}
