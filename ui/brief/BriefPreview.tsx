import { composeBrief } from '@nordet/core/brief/brief';
import { isChecking } from '@nordet/core/places/attention';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePlaceSummaries } from '../../state/places/usePlaceSummaries';
import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { createStylesHook } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';

interface BriefPreviewProps {
  onlyWhenNeeded: boolean;
}

function BriefText({ onlyWhenNeeded }: BriefPreviewProps): ReactNode {
  const t = useTranslator();
  const summaries = usePlaceSummaries();
  const timeFormat = useTimeFormat();
  if (isChecking(summaries) || summaries.some(({ weatherStatus }) => weatherStatus === 'loading')) {
    return <AppText>{t('places.attention.checking')}</AppText>;
  }
  const { title, body, isNeeded } = composeBrief(summaries, timeFormat);
  if (onlyWhenNeeded && !isNeeded) {
    return <AppText>{t('brief.notNeeded')}</AppText>;
  }
  return (
    <>
      <AppText variant="label">{title}</AppText>
      {body.split('\n').map((line, index) => (
        <AppText key={index} variant="caption" color="textBody">
          {line}
        </AppText>
      ))}
    </>
  );
}

/** The brief as the server would word it now. It needs at least one saved place. */
export function BriefPreview({ onlyWhenNeeded }: BriefPreviewProps): ReactNode {
  const t = useTranslator();
  return (
    <View style={useStyles().preview}>
      <AppText variant="cardLabel">{t('brief.preview')}</AppText>
      <BriefText onlyWhenNeeded={onlyWhenNeeded} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  preview: {
    gap: 6,
    marginVertical: 14,
    padding: SPACING.gutter,
    borderRadius: RADIUS.banner,
    backgroundColor: palette.surfaceInset,
  },
}));
