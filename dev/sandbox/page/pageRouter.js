import path from 'node:path';
import { fileURLToPath } from 'node:url';

import express from 'express';

import { html } from './html.js';

const FONT_FAMILIES = ['inter', 'jetbrains-mono', 'space-grotesk'];

function renderSection({ id, title, description }) {
  return html`
    <section id="${id}" aria-labelledby="${id}-title">
      <h2 id="${id}-title">${title}</h2>
      <p class="description">${description}</p>
      <div id="${id}-state" class="fragment"></div>
      <div id="${id}-controls" class="fragment"></div>
      <output></output>
    </section>
  `;
}

function renderPage(sections) {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Trecho sandbox</title>
        <link rel="icon" href="/logo.svg" />
        <link rel="stylesheet" href="/page.css" />
        <script type="module" src="/page.js"></script>
      </head>
      <body>
        <header>
          <h1><img src="/logo.svg" alt="" />Sandbox</h1>
          <p>Plays the banking partner, the fuel stations and the phone network for Trecho.</p>
          <nav>${sections.map(({ id, title }) => html`<a href="#${id}">${title}</a>`)}</nav>
        </header>
        <main>
          <p id="connection-error" role="alert" hidden>
            The sandbox is not responding. Start it with npm run dev.
          </p>
          ${sections.map(renderSection)}
        </main>
      </body>
    </html>`;
}

/** Returns the markup of every section's live parts, keyed by element id. */
async function renderFragments(sections) {
  const fragments = {};
  for (const { id, renderState, renderControls } of sections) {
    fragments[`${id}-state`] = html`${await renderState?.()}`;
    fragments[`${id}-controls`] = html`${await renderControls?.()}`;
  }
  return fragments;
}

export function createPageRouter({ pageSections }) {
  const sections = pageSections.toSorted((first, second) => first.order - second.order);
  const router = express.Router();

  router.get('/', (_request, response) => response.send(renderPage(sections).toString()));

  router.get('/fragments', async (_request, response) => {
    response.json(await renderFragments(sections));
  });

  router.get('/barcode.svg', async (request, response) => {
    // bwip-js is megabytes of code that an instance without a page viewer never needs.
    const { toSVG } = await import('bwip-js');
    const { symbology, text } = request.query;
    const size = symbology === 'qrcode' ? {} : { height: 13 };
    response.type('svg').send(toSVG({ bcid: symbology, text, ...size }));
  });

  router.use(express.static(path.join(import.meta.dirname, 'public')));
  for (const family of FONT_FAMILIES) {
    const stylesheetPath = fileURLToPath(import.meta.resolve(`@fontsource/${family}/index.css`));
    router.use(`/fonts/${family}`, express.static(path.dirname(stylesheetPath)));
  }
  return router;
}
