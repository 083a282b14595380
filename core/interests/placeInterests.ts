import type { Tier } from '../account/tier';
import type { SavedPlace } from '../places/savedPlace';
import { DEFAULT_DROP_OFF_TIME } from './interest';

/** The fields of a place that only a Pro user may change. */
export type PlaceInterestSettings = Pick<SavedPlace, 'interests' | 'dropOffTime'>;

const DEFAULT_SETTINGS: PlaceInterestSettings = {
  interests: [],
  dropOffTime: DEFAULT_DROP_OFF_TIME,
};

/** Returns the settings that apply to `place`. Its own stay stored, but unused, after a lapse. */
export function getActiveInterestSettings(place: SavedPlace, tier: Tier): PlaceInterestSettings {
  return tier === 'pro' ? place : DEFAULT_SETTINGS;
}

/** `stored` is undefined for a new place. */
export function hasInterestChange(edited: SavedPlace, stored = DEFAULT_SETTINGS): boolean {
  return (
    edited.dropOffTime !== stored.dropOffTime || edited.interests.join() !== stored.interests.join()
  );
}

/** `stored` is undefined for a new place. */
export function revertInterestChange(edited: SavedPlace, stored = DEFAULT_SETTINGS): SavedPlace {
  return { ...edited, interests: stored.interests, dropOffTime: stored.dropOffTime };
}
