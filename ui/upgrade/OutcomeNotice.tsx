import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { StoreFlowResult, StoreOutcome } from '../../state/billing/useStoreFlow';
import { useTranslator } from '../../state/settings/preferences';
import type { Tone } from '../../theme/theme';
import type { IconName } from '../components/Icon';
import { Notice } from '../components/Notice';
import { useAnnouncement } from '../components/useAnnouncement';

type NoticeName = StoreOutcome | 'restore-failed' | 'restore-cancelled';

const ICONS: Record<StoreOutcome, { icon: IconName; tone: Tone }> = {
  subscribed: { icon: 'checkmark-circle', tone: 'accent' },
  pending: { icon: 'hourglass', tone: 'accent' },
  unverified: { icon: 'time', tone: 'stale' },
  cancelled: { icon: 'information-circle', tone: 'accent' },
  'not-found': { icon: 'search', tone: 'accent' },
  'already-owned': { icon: 'people', tone: 'stale' },
  refused: { icon: 'alert-circle', tone: 'danger' },
  failed: { icon: 'alert-circle', tone: 'danger' },
};

function getNoticeName({ requestType, outcome }: StoreFlowResult): NoticeName {
  return requestType === 'restore' && (outcome === 'failed' || outcome === 'cancelled')
    ? `restore-${outcome}`
    : outcome;
}

type OutcomeNoticeProps = Pick<ViewProps, 'style'> & { result: StoreFlowResult };

/** Says how a purchase or a restore ended, and announces it to screen readers. */
export function OutcomeNotice({ result, style }: OutcomeNoticeProps): ReactNode {
  const t = useTranslator();
  const name = getNoticeName(result);
  const title = t(`upgrade.outcomes.${name}.title`);
  useAnnouncement(title);
  return (
    <View role="status" style={style}>
      <Notice
        {...ICONS[result.outcome]}
        title={title}
        message={t(`upgrade.outcomes.${name}.message`)}
      />
    </View>
  );
}
