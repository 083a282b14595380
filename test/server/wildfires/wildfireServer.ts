import { createTestServer } from '../../support/testServer';

/** The stub answers with short pages, as a service with a lower page limit does. */
const PAGE_SIZE = 2;

export async function createWildfireServer() {
  const server = await createTestServer();

  function setLayer(path: string, features: unknown[] | undefined) {
    server.provider.setHandler(path, (request, response) => {
      if (features === undefined) {
        response.sendStatus(503);
        return;
      }
      const startIndex = Number(request.query.startIndex);
      const page = features.slice(startIndex, startIndex + PAGE_SIZE);
      response.json({ features: page, numberMatched: features.length });
    });
  }

  /** A source whose features are omitted fails. */
  async function pollFires({ ciffc, nrcan }: { ciffc?: unknown[]; nrcan?: unknown[] }) {
    setLayer('/ciffc', ciffc);
    setLayer('/cwfif', nrcan);
    await server.feeds.pollFeed('wildfires');
  }

  async function getFires(params = {}) {
    return (await server.api.get('/wildfires', { params })).data;
  }

  async function listChangeKinds() {
    const { rows } = await server.database.query('SELECT kind FROM wildfire_changes ORDER BY id');
    return rows.map(({ kind }) => kind);
  }

  return { ...server, pollFires, getFires, listChangeKinds };
}
