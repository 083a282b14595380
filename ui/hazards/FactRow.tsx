import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import type { IconName } from '../components/Icon';
import { ListRow } from '../components/ListRow';

interface FactRowProps {
  icon: IconName;
  title: string;
  value: string;
}

export function FactRow({ icon, title, value }: FactRowProps): ReactNode {
  return (
    <View accessible>
      <ListRow icon={icon} title={title}>
        <AppText style={styles.value}>{value}</AppText>
      </ListRow>
    </View>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 1 } });
