import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {build, preview} from 'vite';
import {previewConfig} from './preview';

export interface BuiltPreview {
  /** Add `?service=` and a stand-in's address. */
  url: string;
  close(): Promise<void>;
}

/** Builds and serves the production preview, for the tests and the benchmark. */
export async function serveBuiltPreview(): Promise<BuiltPreview> {
  const outDir = await mkdtemp(path.join(tmpdir(), 'serambi-preview-'));
  const base = previewConfig('production', {url: '', isStandIn: true});
  const config = {...base, build: {...base.build, outDir}};
  await build(config);
  const server = await preview({
    ...config,
    preview: {host: '127.0.0.1', port: 0},
  });
  return {
    url: server.resolvedUrls?.local[0] ?? '',
    async close() {
      await server.close();
      await rm(outDir, {recursive: true});
    },
  };
}
