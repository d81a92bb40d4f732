import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `app` on `port` (0 selects a free one), for this machine only. */
export async function listenOnLoopback(app, port = 0) {
  // An idle timeout would race with a client that reuses the connection.
  const server = createServer({ keepAliveTimeout: 0 }, app);
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    origin: `http://localhost:${server.address().port}`,
    close() {
      return new Promise(resolve => {
        server.close(() => resolve());
        server.closeAllConnections();
      });
    },
  };
}
