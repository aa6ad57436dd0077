import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import serveHandler from 'serve-handler';

/** Serves the exported preview on an ephemeral loopback port. */
export async function startPreviewServer() {
  const previewDirectory = path.resolve(process.env.PREVIEW_DIRECTORY ?? 'dev/dist');
  if (!existsSync(path.join(previewDirectory, 'index.html'))) {
    throw new Error(`${previewDirectory} has no index.html. Run "npm run export:preview" first.`);
  }
  const server = createServer((request, response) => {
    // Capturing a view requests the fonts again, which works offline only from the cache.
    response.setHeader('Cache-Control', 'max-age=3600');
    void serveHandler(request, response, { public: previewDirectory });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
