import {
  HEALTHY_CONDITION,
  type FeedCondition,
  type ProviderFeedName,
  type ScenarioName,
} from '../controls/weatherControls';
import type { SampleAlert } from './alerts/sampleAlert';
import { listScenarioAlerts } from './alerts/scenarioAlerts';

/** Everything that generated weather depends on. Equal contexts give equal weather. */
export interface SampleContext {
  scenarioName: ScenarioName;
  startedAtMs: number;
  timeMs: number;
}

export interface SampleState {
  scenarioName: ScenarioName;
  startedAtMs: number;
  /** A feed without an entry is healthy. */
  feedConditions: Partial<Record<ProviderFeedName, FeedCondition>>;
  alerts: SampleAlert[];
}

export function createSampleState(scenarioName: ScenarioName, startedAtMs: number): SampleState {
  const alerts = listScenarioAlerts(scenarioName, startedAtMs);
  return { scenarioName, startedAtMs, feedConditions: {}, alerts };
}

export function isProviderUp({ feedConditions }: SampleState, feedName: ProviderFeedName): boolean {
  const { mode } = feedConditions[feedName] ?? HEALTHY_CONDITION;
  return mode === 'healthy' || mode === 'delayed';
}

/** Returns the context in which to generate `feedName`, or null if its provider is down. */
export function getFeedContext(
  state: SampleState,
  feedName: ProviderFeedName,
  nowMs: number,
): SampleContext | null {
  if (!isProviderUp(state, feedName)) {
    return null;
  }
  const { scenarioName, startedAtMs, feedConditions } = state;
  const { mode, ageMs } = feedConditions[feedName] ?? HEALTHY_CONDITION;
  return { scenarioName, startedAtMs, timeMs: mode === 'delayed' ? nowMs - ageMs : nowMs };
}
