import type { InterestProfile } from '@nordet/core/interests/interest';
import { listInterests } from '@nordet/core/interests/interestRules';
import type { ReactNode } from 'react';

import { useLocale, useTranslator } from '../../state/settings/preferences';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { INTEREST_ICONS } from './interestIcons';
import { formatThreshold } from './ruleText';

/** The thresholds of each interest of `profile`. */
export function ProfileRules({ profile }: { profile: InterestProfile }): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  return (
    <ListGroup title={t('interests.rulesTitle')}>
      {listInterests(profile).map((interest) => (
        <ListRow
          key={interest}
          icon={INTEREST_ICONS[interest]}
          iconTone="neutral"
          title={t(`interests.rules.${interest}.name`)}
          subtitle={formatThreshold(interest, profile, locale)}
        />
      ))}
    </ListGroup>
  );
}
