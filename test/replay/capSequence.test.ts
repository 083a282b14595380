// Runs real CAP documents through the server. CAP_CAPTURE_DIRECTORY is the directory that has them.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it } from 'vitest';
import { z } from 'zod';

import { parseCapBulletins } from '../../server/alertStream/capBulletins';
import { HOME } from '../builders/savedPlace';
import { createStreamServer } from '../server/alertStream/streamServer';
import { savePlaces } from '../server/notifications/notificationServer';
import { signInDevice } from '../support/signInDevice';

const environment = z.object({ CAP_CAPTURE_DIRECTORY: z.string() }).parse(process.env);

/** In the storm polygons of both the alert and its update. */
const GRANTON = { lat: 43.22, lon: -81.3 };
/** In the first storm polygon only. */
const CLANDEBOYE = { lat: 43.2, lon: -81.46 };
/** In a listed zone, but in no storm polygon. */
const LONDON = { lat: 42.98, lon: -81.25 };

function readCapture(name: string) {
  return readFileSync(join(environment.CAP_CAPTURE_DIRECTORY, `${name}.xml`), 'utf8');
}

const SEQUENCE = ['1-alert', '2-update', '3-ended'].map((step) =>
  readCapture(`thunderstorm-2026-08-22-${step}`),
);

/** Publishes the first `documentCount` documents, each at its issue time, to a user in Granton. */
async function replaySequence(documentCount: number) {
  const server = await createStreamServer();
  await savePlaces(await signInDevice(server), [{ ...HOME, ...GRANTON, communityCode: null }]);
  for (const xml of SEQUENCE.slice(0, documentCount)) {
    server.clock.setTime(parseCapBulletins(xml)[0].issuedAt);
    await server.pollAlerts([]);
    await server.publishDocument(xml);
  }
  return server;
}

it('serves the thunderstorm warning in both languages', async () => {
  const server = await replaySequence(1);

  expect((await server.getWarnings(GRANTON)).data).toMatchObject([
    {
      id: '2024367971358947423202608220503',
      code: 'STW',
      severityColour: 'yellow',
      event: 'severe thunderstorm warning',
      eventFr: "alerte d'orages violents",
      textEn: expect.stringContaining('4:24 p.m.'),
      textFr: expect.stringContaining('16h24'),
    },
  ]);
});

it('matches the storm polygon and not the whole zone', async () => {
  const server = await replaySequence(1);

  expect((await server.getWarnings(CLANDEBOYE)).data).toHaveLength(1);
  expect((await server.getWarnings(LONDON)).data).toEqual([]);
});

it('follows the storm polygon of the update', async () => {
  const server = await replaySequence(2);

  expect((await server.getWarnings(GRANTON)).data).toMatchObject([
    { issuedAt: '2026-08-22T20:43:49Z' },
  ]);
  expect((await server.getWarnings(CLANDEBOYE)).data).toEqual([]);
});

it('sends one push for the whole sequence', async () => {
  const server = await replaySequence(3);

  expect(server.listTitles()).toEqual(['Severe thunderstorm warning (yellow) · Home']);
});

it('clears the warning when it ends', async () => {
  const server = await replaySequence(3);

  expect(await server.getBody('/warnings/map')).toMatchObject({ status: 'fresh', data: [] });
});

it.each(['freezing-rain-2026-11-05-1', 'storm-surge-2026-09-30-update'])(
  'expects %s in the collection, and adds no area for it',
  (name) => {
    expect(parseCapBulletins(readCapture(name))).toMatchObject([
      {
        warningId: expect.stringMatching(/^\d{30,31}$/),
        isExpectedInCollection: true,
        records: null,
      },
    ]);
  },
);
