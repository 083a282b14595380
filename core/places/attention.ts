import type { Located } from '../geo/bearing';
import { interestSchema } from '../interests/interest';
import { compareSeverity } from '../warnings/severity';
import type { Warning } from '../warnings/warning';
import type { Wildfire } from '../wildfires/wildfire';
import type { CheckName, PlaceSummary } from './placeSummary';

const MIN_VISIBLE_ITEM_COUNT = 3;

export type AttentionItem = { key: string } & (
  | { kind: 'warning'; summary: PlaceSummary; warning: Warning }
  | { kind: 'failure'; summaries: PlaceSummary[]; check: CheckName }
  | { kind: 'wildfire'; summary: PlaceSummary; wildfire: Located<Wildfire> }
  | { kind: 'interest'; summary: PlaceSummary; match: PlaceSummary['matches'][number] }
);

export type AttentionItemOf<Kind> = Extract<AttentionItem, { kind: Kind }>;

function listWarningItems(summary: PlaceSummary): AttentionItemOf<'warning'>[] {
  return summary.warningStatus.warnings.map((warning) => ({
    kind: 'warning',
    key: `${summary.place.id}/warning/${warning.id}`,
    summary,
    warning,
  }));
}

function listWildfireItems(summary: PlaceSummary): AttentionItemOf<'wildfire'>[] {
  return summary.wildfires.map((wildfire) => ({
    kind: 'wildfire',
    key: `${summary.place.id}/wildfire/${wildfire.item.id}`,
    summary,
    wildfire,
  }));
}

function listInterestItems(summary: PlaceSummary): AttentionItemOf<'interest'>[] {
  return summary.matches.map((match) => ({
    kind: 'interest',
    key: `${summary.place.id}/${match.interest}`,
    summary,
    match,
  }));
}

function listFailureItems(allSummaries: PlaceSummary[], check: CheckName): AttentionItem[] {
  const summaries = allSummaries.filter(({ checks }) => checks[check] === 'unavailable');
  return summaries.length > 0 ? [{ kind: 'failure', key: check, summaries, check }] : [];
}

/** Returns the items of all places, most severe first. Empty is no all-clear while `isChecking`. */
export function listAttentionItems(summaries: PlaceSummary[]): AttentionItem[] {
  const getRank = ({ match }: AttentionItemOf<'interest'>): number =>
    interestSchema.options.indexOf(match.interest);
  return [
    ...summaries
      .flatMap(listWarningItems)
      .sort((left, right) => compareSeverity(left.warning, right.warning)),
    ...listFailureItems(summaries, 'warnings'),
    ...listFailureItems(summaries, 'tsunamis'),
    ...listFailureItems(summaries, 'wildfires'),
    ...summaries
      .flatMap(listWildfireItems)
      .sort((left, right) => left.wildfire.distanceKm - right.wildfire.distanceKm),
    ...summaries.flatMap(listInterestItems).sort((left, right) => getRank(left) - getRank(right)),
    ...listFailureItems(summaries, 'interests'),
  ];
}

export function isChecking(summaries: PlaceSummary[]): boolean {
  return summaries.some(({ checks }) => Object.values(checks).includes('loading'));
}

function isAlwaysVisible(item: AttentionItem): boolean {
  switch (item.kind) {
    case 'warning':
      return true;
    case 'failure':
      return item.check !== 'interests';
    case 'wildfire':
      return item.wildfire === item.summary.wildfires[0];
    case 'interest':
      return false;
  }
}

/** Returns the first three items, plus every alert, failed hazard check and place's nearest fire. */
export function collapseAttentionItems(items: AttentionItem[]): AttentionItem[] {
  return items.filter((item, index) => index < MIN_VISIBLE_ITEM_COUNT || isAlwaysVisible(item));
}
