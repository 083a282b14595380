import { THRESHOLDS } from '@nordet/core/interests/findings';
import { DEFAULT_DROP_OFF_TIME, type InterestProfile } from '@nordet/core/interests/interest';
import { getAqhiThreshold, listInterests } from '@nordet/core/interests/interestRules';
import { formatNumber } from '@nordet/core/locale/numberFormat';
import { formatClockTime } from '@nordet/core/locale/timeFormat';
import type { ReactNode } from 'react';

import { useLocale, useTranslator } from '../../state/settings/preferences';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { INTEREST_ICONS } from './interestIcons';

/** The thresholds of each interest of `profile`. */
export function ProfileRules({ profile }: { profile: InterestProfile }): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const values = {
    ...THRESHOLDS,
    coldC: formatNumber(THRESHOLDS.coldC, locale),
    aqhi: getAqhiThreshold(profile),
    time: formatClockTime(DEFAULT_DROP_OFF_TIME, locale),
  };
  return (
    <ListGroup title={t('interests.rulesTitle')}>
      {listInterests(profile).map((interest) => (
        <ListRow
          key={interest}
          icon={INTEREST_ICONS[interest]}
          iconTone="neutral"
          title={t(`interests.rules.${interest}.name`)}
          subtitle={t(`interests.rules.${interest}.threshold`, values)}
        />
      ))}
    </ListGroup>
  );
}
