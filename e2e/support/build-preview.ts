import { request } from '@playwright/test';

import { PREVIEW_URL } from './addresses';

const BUILD_TIMEOUT_MS = 600_000;

/** Metro builds on the first request. Doing so here keeps a cold build out of a test's timeout. */
export default async function buildPreview() {
  const context = await request.newContext({ baseURL: PREVIEW_URL, timeout: BUILD_TIMEOUT_MS });
  const html = await (await context.get('/')).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (bundlePath === undefined) {
    throw new Error(`The page at ${PREVIEW_URL} has no script element`);
  }
  const response = await context.get(bundlePath.replaceAll('&amp;', '&'));
  if (!response.ok()) {
    throw new Error(`Metro cannot build the preview: ${await response.text()}`);
  }
  await context.dispose();
}
