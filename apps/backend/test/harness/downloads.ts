import { reportRoutes, type RouteInput } from '@glomera/shared';
import { unzipSync } from 'fflate';
import { extractText } from 'unpdf';
import type { TestUser } from './test-user';

/** The text of each page, with single spaces. */
export async function pdfPages(bytes: ArrayBuffer | Buffer) {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

export function unzip(bytes: ArrayBuffer | Buffer) {
  const entries = Object.entries(unzipSync(new Uint8Array(bytes)));
  return Object.fromEntries(entries.map(([path, content]) => [path, Buffer.from(content)]));
}

export async function exportOf(
  patient: TestUser,
  query: RouteInput<typeof reportRoutes.fullExport>['query'] = {},
) {
  return unzip(await (await patient.send(reportRoutes.fullExport, { query })).arrayBuffer());
}
