import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText, type Tone } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Use "headline" when the notice is the main content of its screen. */
  titleVariant?: 'label' | 'headline';
}

/** States an empty, failed or uncovered condition inside a card. */
export function Notice({
  icon,
  title,
  message,
  tone,
  titleVariant = 'label',
}: NoticeProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.notice}>
      {!isLargeText && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant={titleVariant}>{title}</AppText>
        {message !== undefined && <AppText variant="caption">{message}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.gap },
  text: { flex: 1, alignSelf: 'center' },
});
