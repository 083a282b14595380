import pLimit from 'p-limit';
import type { StoreApi } from 'zustand/vanilla';

import { HttpError } from '../../../server/http/httpError';
import type { Extent } from '../../../server/wms/extent';
import {
  providerFeedNameSchema,
  type AlertRequest,
  type FeedCondition,
  type ProviderFeedName,
  type SampleStatus,
  type ScenarioName,
} from '../../controls/weatherControls';
import { createAlert, createZoneArea, type SampleAlert } from '../../provider/alerts/sampleAlert';
import { createSampleState, type SampleState } from '../../provider/sampleState';
import type { DevServer } from '../devServer';
import type { BackdatingClock } from './backdatingClock';
import { deleteFeedData, pollProviderFeed } from './feedData';
import { seedHistory } from './historySeed';
import { seedRewindFrames } from './rewindSeed';
import type { SampleStream } from './sampleStream';

const FEED_NAMES = providerFeedNameSchema.options;

/** Changes run one at a time, and each resolves once the server serves its result. */
export interface SampleControls {
  getStatus(): SampleStatus;
  /** Starts `name` at the current time, with healthy feeds and nothing left of earlier weather. */
  startScenario(name: ScenarioName): Promise<void>;
  setFeedCondition(name: ProviderFeedName, condition: FeedCondition): Promise<void>;
  /** Resolves with the alert's id. */
  issueAlert(request: AlertRequest): Promise<string>;
  endAlert(id: string): Promise<void>;
  pollFeeds(): Promise<void>;
  /** Adds 48 hours of radar around Ottawa. */
  seedRewind(): Promise<void>;
  /** Adds the alerts and fire reports of earlier days. */
  seedHistory(): Promise<void>;
}

interface SampleControlOptions {
  server: DevServer;
  store: StoreApi<SampleState>;
  stream: SampleStream;
  clock: BackdatingClock;
  radarExtent: Extent;
  onScenarioLoaded?(server: DevServer): Promise<void>;
}

function describeState({ scenarioName, feedConditions, alerts }: SampleState): SampleStatus {
  const activeAlerts = alerts
    .filter(({ endedAtMs }) => endedAtMs === null)
    .map(({ id, kind, color, areas }) => ({
      id,
      kind,
      color,
      areaNames: areas.map(({ name }) => name.en),
    }));
  return { scenarioName, feedConditions, activeAlerts };
}

export function createSampleControls(options: SampleControlOptions): SampleControls {
  const { server, store, stream, clock, radarExtent, onScenarioLoaded } = options;
  const queue = pLimit(1);
  /** The feeds whose stored data differs from that at the start of the scenario. */
  const modifiedFeeds = new Set(FEED_NAMES);

  async function pollFeed(name: ProviderFeedName): Promise<void> {
    modifiedFeeds.add(name);
    if (name === 'alertStream') {
      await stream.announceAlerts(server.getContext());
    }
    await pollProviderFeed(server.getContext(), name);
  }

  async function pollInCondition(name: ProviderFeedName, condition: FeedCondition): Promise<void> {
    store.setState({ feedConditions: { ...store.getState().feedConditions, [name]: condition } });
    await pollFeed(name);
  }

  async function publishAlerts(alerts: SampleAlert[]): Promise<void> {
    store.setState({ alerts });
    await pollFeed('warnings');
    await pollFeed('alertStream');
  }

  async function startScenario(scenarioName: ScenarioName): Promise<void> {
    const previousState = store.getState();
    const state = createSampleState(scenarioName, clock.getTimeMs());
    // Tests start the same scenario at the same time, so most feeds already hold the right data.
    const isSameWeather =
      scenarioName === previousState.scenarioName &&
      state.startedAtMs === previousState.startedAtMs;
    const feedNames = isSameWeather ? [...modifiedFeeds] : FEED_NAMES;

    if (!isSameWeather) {
      await server.restartServer({ radarExtent });
    }
    store.setState(state);
    await Promise.all(feedNames.map((name) => deleteFeedData(server.getContext(), name)));
    await Promise.all(feedNames.map(pollFeed));
    modifiedFeeds.clear();
    await onScenarioLoaded?.(server);
  }

  async function setFeedCondition(name: ProviderFeedName, condition: FeedCondition): Promise<void> {
    const { mode, ageMs } = condition;
    if (mode !== 'healthy' && mode !== 'failing') {
      // This waits for a running poll, and keeps a scheduled one from storing current data.
      await pollInCondition(name, { mode: 'failing', ageMs: 0 });
      await deleteFeedData(server.getContext(), name);
    }
    if (mode === 'aged') {
      await clock.runBackdated(ageMs, () => pollInCondition(name, { mode: 'delayed', ageMs }));
    }
    await pollInCondition(name, condition);
  }

  async function issueAlert({ kind, color, position }: AlertRequest): Promise<string> {
    const { alerts } = store.getState();
    const areas = [createZoneArea(position)];
    const alert = createAlert(alerts.length, { kind, color, areas, issuedAtMs: clock.getTimeMs() });
    await publishAlerts([...alerts, alert]);
    return alert.id;
  }

  async function endAlert(id: string): Promise<void> {
    const { alerts } = store.getState();
    if (!alerts.some((alert) => alert.id === id)) {
      throw new HttpError(404, 'NOT_FOUND', `No sample alert has id="${id}"`);
    }
    const endedAtMs = clock.getTimeMs();
    await publishAlerts(alerts.map((alert) => (alert.id === id ? { ...alert, endedAtMs } : alert)));
  }

  async function pollFeeds(): Promise<void> {
    await Promise.all(FEED_NAMES.map(pollFeed));
  }

  async function seedFeeds(names: ProviderFeedName[], seedData: typeof seedHistory): Promise<void> {
    names.forEach((name) => modifiedFeeds.add(name));
    await seedData(server.getContext(), store.getState());
  }

  return {
    getStatus: () => describeState(store.getState()),
    startScenario: (name) => queue(() => startScenario(name)),
    setFeedCondition: (name, condition) => queue(() => setFeedCondition(name, condition)),
    issueAlert: (request) => queue(() => issueAlert(request)),
    endAlert: (id) => queue(() => endAlert(id)),
    pollFeeds: () => queue(pollFeeds),
    seedRewind: () => queue(() => seedFeeds(['radar'], seedRewindFrames)),
    seedHistory: () => queue(() => seedFeeds(['warnings', 'wildfires'], seedHistory)),
  };
}
