import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

/** Serves a build on a free loopback port. `show` swaps the build and keeps the origin's storage. */
export async function serve(folder) {
  let files;
  const show = next => (files = sirv(next, { dev: true, etag: true }));
  show(folder);
  const server = createServer((request, response) => files(request, response)).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    show,
    close: () => server.close().closeAllConnections(),
  };
}
