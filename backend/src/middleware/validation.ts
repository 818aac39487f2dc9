import express, { type RequestHandler } from 'express';
import type { Endpoint } from '@dustline/core/api/endpoint';
import { parseOrRefuse } from '@dustline/core/api/errors';

const smallJson = express.json({ limit: '64kb' });
const largeJson = express.json({ limit: '32mb' });

export function parseInput(endpoint: Endpoint): RequestHandler[] {
  const check: RequestHandler = (request, response, next) => {
    for (const part of ['params', 'query', 'body'] as const) {
      const schema = endpoint[part];
      if (schema) response.locals[part] = parseOrRefuse(schema, request[part] ?? {});
    }
    next();
  };
  return endpoint.body ? [endpoint.largeBody ? largeJson : smallJson, check] : [check];
}
