import '../../dev/check-server-packages';
import { request } from '@playwright/test';
import { buildDevServer } from '../../dev/server-process';
import { PREVIEW_URL } from './addresses';

const BUNDLE_TIMEOUT_MS = 15 * 60_000;

/** Builds the server and the preview once, so that a cold build does not count against the first test's timeout. */
export default async function buildServerAndPreview() {
  buildDevServer();
  const client = await request.newContext({ baseURL: PREVIEW_URL, timeout: BUNDLE_TIMEOUT_MS });
  const html = await (await client.get('/')).text();
  const bundle = await client.get(/<script src="([^"]+)"/.exec(html)![1]!.replaceAll('&amp;', '&'));
  if (!bundle.ok()) throw new Error(`The preview does not build: ${await bundle.text()}`);
}
