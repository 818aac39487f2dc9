import express, { type RequestHandler } from 'express';
import type { Endpoint } from '@dustline/core/api/endpoint';
import { parseOrRefuse, Refusal } from '@dustline/core/api/errors';

/** Over twice what the longest route holds. */
const MAX_JSON_VALUES = 1_000_000;
const [COMMA, BRACKET, BRACE] = Buffer.from(',[{');

// Parsing takes memory by the value, not by the byte, so the values are counted first.
function limitValues(_request: unknown, _response: unknown, body: Buffer): void {
  let values = 0;
  for (let i = 0; i < body.length; i++) {
    const startsValue = body[i] === COMMA || body[i] === BRACKET || body[i] === BRACE;
    if (startsValue && ++values > MAX_JSON_VALUES) {
      throw new Refusal('too_large', 'The request holds too many points.');
    }
  }
}

const smallJson = express.json({ limit: '64kb' });
const largeJson = express.json({ limit: '32mb', verify: limitValues });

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
