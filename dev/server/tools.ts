import type { Server } from 'node:http';
import cors from 'cors';
import express from 'express';
import { crewControls } from '../riders/crewControls';
import { sampleTour, startingPoint } from './samples';
import type { Stack } from './stack';

/** Serves the panel beside the app. Only the app's own page may read it: it holds sign-in codes. */
export function serveTools(
  stack: Stack,
  host: string,
  ports: { app: number; tools: number },
): Server {
  const origin = ['localhost', '127.0.0.1', host].map((name) => `http://${name}:${ports.app}`);
  const { region } = stack.context;
  return express()
    .use(cors({ origin }), express.json({ limit: '16mb' }))
    .use('/riders', crewControls(stack))
    .get('/inbox', (_request, response) => response.json(stack.inbox.mails.slice(0, 20)))
    .get('/start', async (_request, response) => response.json(await startingPoint(region)))
    .get('/tour', async (_request, response) => response.type('gpx').send(await sampleTour(region)))
    .listen(ports.tools, host);
}
