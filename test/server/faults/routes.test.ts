import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { gzipSync } from 'node:zlib';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createMutationArbitrary } from '../../support/mutations';
import { signInProUser } from '../../support/proUser';
import { createTestServer, type TestServer } from '../../support/testServer';
import { buildAccountWrites, sendWrites } from './accountWrites';
import { listAllRows } from './databaseRows';

const PUBLIC_PATH_PATTERN =
  /^\/(warnings|weather|aqhi|radar\/(frames|tiles|coverage)|nowcast|storms|lightning|wildfires|watch|auth\/(code|verify)|purchases\/app-store|legal|fonts|privacy|terms|account-deletion|health)/;
const NO_JSON_PATH_PATTERN = /^\/(account-deletion|auth\/sign-out|devices\/test)/;

interface Route {
  method: string;
  url: string;
}

/** Reads the router, so that a new route is tested without a change here. */
function listRoutes({ context }: TestServer): Route[] {
  return context.router.stack.flatMap(({ route }) =>
    route ? { method: route.stack[0].method, url: route.path } : [],
  );
}

async function expectForEachRoute(
  routes: Route[],
  sendRequest: (route: Route) => Promise<unknown>,
  expected: object,
) {
  expect(routes).not.toEqual([]);
  for (const route of routes) {
    expect(await sendRequest(route), `${route.method} ${route.url}`).toMatchObject(expected);
  }
}

describe('every route', () => {
  it('refuses an oversized body before it arrives', async () => {
    const server = await createTestServer();

    async function sendHeaders({ method, url }: Route) {
      const request = createRequest(server.origin + url, {
        method,
        headers: { 'content-type': 'application/json', 'content-length': 100_000 },
      });
      request.flushHeaders();
      const [{ statusCode }] = await once(request, 'response');
      request.destroy();
      return { statusCode };
    }

    await expectForEachRoute(listRoutes(server), sendHeaders, { statusCode: 413 });
  });

  it('refuses an oversized query', async () => {
    const server = await createTestServer();
    const params = { lat: '4'.repeat(20_000) };

    await expectForEachRoute(listRoutes(server), (route) => server.api({ ...route, params }), {
      status: 431,
    });
  });

  it('refuses a client that is past RATE_LIMIT_PER_MINUTE', async () => {
    const server = await createTestServer({ environment: { RATE_LIMIT_PER_MINUTE: '1' } });

    await server.api.get('/terms');

    await expectForEachRoute(listRoutes(server), (route) => server.api(route), { status: 429 });
  });

  it('requires a session unless it is public', async () => {
    const server = await createTestServer();
    const routes = listRoutes(server).filter(({ url }) => !PUBLIC_PATH_PATTERN.test(url));

    await expectForEachRoute(routes, (route) => server.api(route), { status: 401 });
  });
});

describe('every route that reads JSON', () => {
  it.each([
    {
      input: 'a deeply nested body',
      body: Buffer.from('['.repeat(30_000) + ']'.repeat(30_000)),
      encoding: 'identity',
      expectedMessage: 'nested more than 8 levels',
    },
    {
      input: 'a body that is oversized once decompressed',
      body: gzipSync(' '.repeat(1_000_000)),
      encoding: 'gzip',
      expectedMessage: 'exceeds the size limit',
    },
  ])('refuses $input', async ({ body, encoding, expectedMessage }) => {
    const server = await createTestServer();
    const headers = { 'content-type': 'application/json', 'content-encoding': encoding };
    const routes = listRoutes(server).filter(
      ({ method, url }) =>
        ['post', 'put', 'patch'].includes(method) && !NO_JSON_PATH_PATTERN.test(url),
    );

    await expectForEachRoute(routes, (route) => server.api({ ...route, headers, data: body }), {
      data: { error: { message: expect.stringContaining(expectedMessage) } },
    });
  });
});

describe('an account', () => {
  it('causes no server error, whatever one field of a write holds', async () => {
    const phone = await signInProUser(await createTestServer());
    await phone.api.patch('/account', { analyticsConsent: true });
    const requests = buildAccountWrites().map((request) =>
      createMutationArbitrary(request.data).map((data) => ({ ...request, data })),
    );

    const property = fc.asyncProperty(fc.oneof(...requests), async (request) => {
      expect((await phone.api(request)).status).toBeLessThan(500);
    });

    await fc.assert(property, { seed: 1, numRuns: 200 });
  });

  it('changes no row of another account, even if it sends that account’s id', async () => {
    const server = await createTestServer();
    const otherPhone = await signInProUser(server);
    await sendWrites(otherPhone);
    const userId = otherPhone.user.id;
    const listOtherRows = async () =>
      (await listAllRows(server)).filter(({ json }) => json.includes(userId));
    const expectedRows = await listOtherRows();

    await sendWrites(await signInProUser(server), [
      ...buildAccountWrites('America/Regina').map((request) => ({
        ...request,
        data: { ...request.data, userId, id: userId },
      })),
      { method: 'PATCH', url: '/account', data: { analyticsConsent: false, userId } },
      { method: 'DELETE', url: '/account', data: otherPhone.user },
    ]);

    expect(await listOtherRows()).toEqual(expectedRows);
  });

  it.each(['/account', '/places'])('reads nothing of another account from %s', async (path) => {
    const server = await createTestServer();
    const { api } = await signInProUser(server);
    const expectedBody = (await api.get(path)).data;
    const otherPhone = await signInProUser(server);

    await sendWrites(otherPhone);

    expect((await api.get(path, { params: { userId: otherPhone.user.id } })).data).toEqual(
      expectedBody,
    );
  });
});
