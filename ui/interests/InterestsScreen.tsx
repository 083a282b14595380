import { interestProfileSchema, type InterestProfile } from '@nordet/core/interests/interest';
import { listInterests } from '@nordet/core/interests/interestRules';
import { capitalizeFirst } from '@nordet/core/locale/textFormat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../state/settings/preferences';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ListGroup } from '../components/ListGroup';
import { RadioRow } from '../components/RadioRow';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScrollScreen } from '../components/ScrollScreen';
import { useSettingField } from '../settings/useSettingField';
import { PROFILE_ICONS } from './interestIcons';
import { ProfileRules } from './ProfileRules';

export function InterestsScreen(): ReactNode {
  const t = useTranslator();
  const [selectedProfile, setSelectedProfile] = useSettingField('interestProfile');

  function formatInterests(profile: InterestProfile): string {
    const names = listInterests(profile).map((interest) => t(`interests.rules.${interest}.name`));
    return capitalizeFirst(names.join(', ').toLowerCase());
  }

  return (
    <ScrollScreen header={<ScreenHeader title={t('interests.title')} />}>
      <View style={styles.introduction}>
        <AppText variant="headline">{t('interests.heading')}</AppText>
        <AppText>{t('interests.introduction')}</AppText>
      </View>
      <View role="radiogroup" aria-label={t('interests.title')}>
        <ListGroup>
          {interestProfileSchema.options.map((profile) => (
            <RadioRow
              key={profile}
              icon={PROFILE_ICONS[profile]}
              title={t(`interests.profiles.${profile}`)}
              subtitle={formatInterests(profile)}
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
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ introduction: { gap: SPACING.tiny, margin: 6 } });
