import { BRAND_SHAPES } from '@dustline/core/brand';
import type { Site } from '../config/site';
import { html, type Html } from './html';

const { size, peaks, trail, trailWidth, rider } = BRAND_SHAPES;

export const wordmark = html`<p class="wordmark">
  <svg viewBox="${`0 0 ${size} ${size}`}" stroke-width="${String(trailWidth)}" aria-hidden="true">
    <path class="peaks" d="${peaks}" />
    <path class="trail" d="${trail}" />
    <circle cx="${String(rider.cx)}" cy="${String(rider.cy)}" r="${String(rider.r)}" />
  </svg>
  Dustline
</p>`;

/** Relative, like every address in a page, so that it works by whatever name the server was reached. */
export const pageFileUrl = (site: Site, extension: '.css' | '.js'): string =>
  `../page/${[...site.files().keys()].find((name) => name.endsWith(extension))}`;

export const page = (site: Site, title: string, body: Html): Html =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="color-scheme" content="dark" />
        <title>${title} · Dustline</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="${pageFileUrl(site, '.css')}" />
      </head>
      <body>
        ${body}
      </body>
    </html>`;

/** A page that is one card: a heading, some words and perhaps buttons. */
export const noticePage = (site: Site, title: string, content: Html): Html =>
  page(
    site,
    title,
    html`<main class="notice">
      ${wordmark}
      <h1>${title}</h1>
      ${content}
    </main>`,
  );
