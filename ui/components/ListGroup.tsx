import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';

/** Stacks `children` with a divider between each two. */
export function DividedList({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.divided}>{child}</View>
      ))}
    </View>
  );
}

export function SectionLabel({ title }: { title: string }): ReactNode {
  return (
    <AppText variant="cardLabel" role="heading" style={useStyles().label}>
      {title}
    </AppText>
  );
}

/** A card of rows under an optional uppercase label. */
export function ListGroup({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionLabel title={title} />}
      <Card style={styles.card}>
        <DividedList>{children}</DividedList>
      </Card>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  group: { gap: SPACING.small },
  label: { marginTop: SPACING.tiny, marginHorizontal: 6 },
  card: { paddingVertical: 2 },
  divided: { borderTopWidth: 1, borderTopColor: palette.divider },
}));
