import { interestProfileSchema } from '@nordet/core/interests/interest';
import { listInterests } from '@nordet/core/interests/interestRules';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale, useTranslator } from '../../state/settings/preferences';
import { Button } from '../components/Button';
import { ListGroup } from '../components/ListGroup';
import { RadioRow } from '../components/RadioRow';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScrollScreen } from '../components/ScrollScreen';
import { useSettingField } from '../settings/useSettingField';
import { PROFILE_ICONS } from './interestIcons';
import { Introduction } from './Introduction';
import { PlaceInterestsGroup } from './PlaceInterestsGroup';
import { ProfileRules } from './ProfileRules';
import { formatInterestNames } from './ruleText';

export function InterestsScreen(): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const [selectedProfile, setSelectedProfile] = useSettingField('interestProfile');

  return (
    <ScrollScreen header={<ScreenHeader title={t('interests.title')} />}>
      <Introduction heading={t('interests.heading')} message={t('interests.introduction')} />
      <View role="radiogroup" aria-label={t('interests.title')}>
        <ListGroup>
          {interestProfileSchema.options.map((profile) => (
            <RadioRow
              key={profile}
              icon={PROFILE_ICONS[profile]}
              title={t(`interests.profiles.${profile}`)}
              subtitle={formatInterestNames(listInterests(profile), locale)}
              isSelected={profile === selectedProfile}
              onSelect={() => setSelectedProfile(profile)}
            />
          ))}
        </ListGroup>
      </View>
      {selectedProfile && (
        <>
          <ProfileRules profile={selectedProfile} />
          <Button
            variant="plain"
            label={t('interests.clear')}
            onPress={() => setSelectedProfile(null)}
          />
        </>
      )}
      <PlaceInterestsGroup />
    </ScrollScreen>
  );
}
