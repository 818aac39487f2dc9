import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import type { Response } from 'express';
import { BUNDLE_TYPE, writeBundle } from '@dustline/core/api/bundle';
import { GzippedBundle } from '../bulk/gzippedBundle';

export type Bundle = Uint8Array[] | GzippedBundle;

export async function sendBundle(response: Response, bundle: Bundle): Promise<void> {
  // Images gain nothing by being compressed again.
  response.set({ 'Cache-Control': 'no-store, no-transform', 'Content-Type': BUNDLE_TYPE });
  if (!(bundle instanceof GzippedBundle)) response.end(writeBundle(bundle));
  else if (response.req.acceptsEncodings('gzip'))
    response.set('Content-Encoding', 'gzip').end(bundle.bytes);
  else response.end(await promisify(gunzip)(bundle.bytes));
}
