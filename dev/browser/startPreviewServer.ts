import path from 'node:path';

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Starts the server of `npm run dev` on a free port, without reloading on file changes. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: path.resolve(__dirname, '../preview/vite.config.mts'),
    logLevel: 'warn',
    server: { port: 0, watch: null },
  });
  await server.listen();
  const url = server.resolvedUrls?.local[0];
  if (url === undefined) {
    throw new Error('The preview server has no local URL.');
  }
  return { url, close: () => server.close() };
}
