import { placeInterestSchema, type PlaceInterest } from '@nordet/core/interests/interest';
import { listInterests } from '@nordet/core/interests/interestRules';
import { getPlaceName } from '@nordet/core/places/placeCommunity';
import { isPlaceReadOnly } from '@nordet/core/places/readOnlyPlaces';
import type { SavedPlace } from '@nordet/core/places/savedPlace';
import type { ReactNode } from 'react';

import { useSavedPlaces } from '../../state/places/useSavedPlaces';
import { useLocale, useTranslator } from '../../state/settings/preferences';
import { useSetting } from '../../state/settings/useSetting';
import { SyncFailureCard } from '../account/SyncFailureCard';
import { Chip } from '../components/Chip';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { TimeField } from '../components/TimeField';
import { Toggle } from '../components/Toggle';
import { usePlaceActions } from '../places/usePlaceActions';
import { INTEREST_ICONS } from './interestIcons';
import { Introduction } from './Introduction';
import { formatThreshold } from './ruleText';

export function PlaceInterestsForm({ place }: { place: SavedPlace }): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const [profile] = useSetting('interestProfile');
  const { updatePlace } = usePlaceActions();
  const isReadOnly = isPlaceReadOnly(place, useSavedPlaces().placeLimit);
  const profileInterests = listInterests(profile);
  const hasDropOff = listInterests(profile, place.interests).includes('school-drop-off');

  function getIntroduction(): string {
    if (isReadOnly) {
      return t('places.errors.read-only');
    }
    return profile === null
      ? t('interests.place.introduction')
      : t('interests.place.introductionWithProfile', {
          profile: t(`interests.profiles.${profile}`),
        });
  }

  function setInterest(interest: PlaceInterest, isOn: boolean): void {
    const interests = placeInterestSchema.options.filter((option) =>
      option === interest ? isOn : place.interests.includes(option),
    );
    void updatePlace(place.id, { interests });
  }

  return (
    <>
      <Introduction heading={getPlaceName(place, locale)} message={getIntroduction()} />
      <SyncFailureCard />
      <ListGroup>
        {placeInterestSchema.options.map((interest) => (
          <ListRow
            key={interest}
            icon={INTEREST_ICONS[interest]}
            title={t(`interests.rules.${interest}.name`)}
            subtitle={formatThreshold(interest, profile, locale, place.dropOffTime)}
          >
            {profileInterests.includes(interest) ? (
              <Chip
                size="small"
                tone="accent"
                icon="checkmark"
                label={t('interests.place.fromProfile')}
              />
            ) : (
              <Toggle
                label={t(`interests.rules.${interest}.name`)}
                isOn={place.interests.includes(interest)}
                isDisabled={isReadOnly}
                onChange={(isOn) => setInterest(interest, isOn)}
              />
            )}
          </ListRow>
        ))}
        {hasDropOff && !isReadOnly && (
          <ListRow
            title={t('interests.place.dropOffTime')}
            subtitle={t('interests.place.dropOffHint')}
          >
            <TimeField
              label={t('interests.place.dropOffTime')}
              time={place.dropOffTime}
              onChange={(dropOffTime) => updatePlace(place.id, { dropOffTime })}
            />
          </ListRow>
        )}
      </ListGroup>
    </>
  );
}
