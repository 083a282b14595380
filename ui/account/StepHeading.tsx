import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsLargeText } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import type { IconName } from '../components/Icon';
import { IconTile } from '../components/IconTile';

/** On a shorter screen, the icon would push the step's button under the keyboard. */
const MIN_HEIGHT_FOR_ICON = 740;

/** The icon and title of a sign-in step. `children` is its explanation. */
export function StepHeading({
  icon,
  title,
  children,
}: PropsWithChildren<{ icon: IconName; title: string }>): ReactNode {
  const isLargeText = useIsLargeText();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.heading}>
      {!isLargeText && height >= MIN_HEIGHT_FOR_ICON && (
        <View style={styles.icon}>
          <IconTile icon={icon} size={64} />
        </View>
      )}
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText>{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6, paddingTop: SPACING.small, paddingBottom: SPACING.tiny },
  icon: { paddingTop: SPACING.gutter, paddingBottom: 10 },
});
