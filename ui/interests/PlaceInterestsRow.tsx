import { listInterests } from '@nordet/core/interests/interestRules';
import type { SavedPlace } from '@nordet/core/places/savedPlace';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useTier } from '../../state/account/useAccount';
import { useLocale, useTranslator } from '../../state/settings/preferences';
import type { IconName } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { ProBadge } from '../pro/ProBadge';
import { formatInterestNames } from './ruleText';

interface PlaceInterestsRowProps {
  place: SavedPlace;
  icon: IconName;
  title: string;
  /** Called before the navigation, to close the sheet that holds the row. */
  onNavigate?(): void;
}

/** Lists the place's own interests, and opens them or, for a free user, Upgrade. */
export function PlaceInterestsRow({
  place,
  icon,
  title,
  onNavigate,
}: PlaceInterestsRowProps): ReactNode {
  const t = useTranslator();
  const isLocked = useTier() !== 'pro';
  const names = formatInterestNames(listInterests(null, place.interests), useLocale());

  function getSubtitle(): string {
    if (place.interests.length === 0) {
      return t('interests.place.none');
    }
    return isLocked ? t('interests.place.paused', { names }) : names;
  }

  function openInterests(): void {
    const url = `/place-interests/${place.id}`;
    onNavigate?.();
    router.push(
      isLocked ? { pathname: '/upgrade', params: { feature: 'interests', next: url } } : url,
    );
  }

  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={getSubtitle()}
      trailingIcon={isLocked ? null : 'chevron-forward'}
      onPress={openInterests}
    >
      {isLocked && <ProBadge />}
    </ListRow>
  );
}
