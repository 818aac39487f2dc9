import express, { type Request, type RequestHandler } from 'express';
import type { Endpoint } from '@dustline/core/api/endpoint';
import { parseOrRefuse } from '@dustline/core/api/errors';
import { readJson } from '@dustline/core/api/json';

const SMALL_BODY_BYTES = 256 * 1024;
const LARGE_BODY_BYTES = 16 * 1024 * 1024;

// A body is JSON whatever it claims to be. The limit applies after decompression.
const receiveText = (limit: number): RequestHandler => express.text({ limit, type: () => true });

export function mayBeLarge({ headers }: Request): boolean {
  const isSizeUnknown = 'content-encoding' in headers || 'transfer-encoding' in headers;
  return isSizeUnknown || Number(headers['content-length']) > SMALL_BODY_BYTES;
}

export const receiveBody = ({ body, largeBody }: Endpoint): RequestHandler[] =>
  body ? [receiveText(largeBody ? LARGE_BODY_BYTES : SMALL_BODY_BYTES)] : [];

export const parseInput =
  (endpoint: Endpoint): RequestHandler =>
  (request, { locals }, next) => {
    for (const part of ['params', 'query'] as const) {
      const schema = endpoint[part];
      if (schema) locals[part] = parseOrRefuse(schema, request[part]);
    }
    const json: string = request.body || '{}';
    if (endpoint.body) locals.body = endpoint.largeBody ? json : readJson(endpoint.body, json);
    next();
  };
