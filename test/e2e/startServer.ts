import { startPreviewServer } from '../../dev/browser/startPreviewServer';

export default async function startServer() {
  const server = await startPreviewServer();
  process.env.PREVIEW_URL = server.url;
  Reflect.set(globalThis, 'previewServer', server);
}
