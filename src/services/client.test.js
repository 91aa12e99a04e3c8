import { createServer } from 'node:http';

import { createClient } from './client';

async function withServer(handleRequest, callback) {
  const server = createServer(handleRequest);
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  try {
    await callback(createClient({ apiUrl: `http://127.0.0.1:${server.address().port}` }));
  } finally {
    server.closeAllConnections();
    server.close();
  }
}

beforeEach(() => jest.useRealTimers());

test('calls time out after 15 seconds', () => {
  expect(createClient({}).defaults.timeout).toBe(15000);
});

test('a timeout has a message for the user', () =>
  withServer(
    () => {},
    async (client) => {
      await expect(client.get('/', { timeout: 20 })).rejects.toThrow('That took too long');
    },
  ));

test("a gateway's error page is not shown to the user", () =>
  withServer(
    (_, response) => response.writeHead(502).end('<html>Bad Gateway</html>'),
    async (client) => {
      await expect(client.get('/')).rejects.toThrow('Thikana is not answering right now');
    },
  ));
