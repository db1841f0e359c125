import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Copy from '../../components/Copy';
import { space } from '../../theme';

/** A titled row of tiles or pills that wraps. */
const Section = ({ title, children }: { title: string; children: ReactNode }): ReactElement => (
  <View style={styles.section}>
    <Copy role="heading" variant="label" ink="muted" style={styles.title}>
      {title}
    </Copy>
    <View style={styles.items}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  section: { gap: space.s },
  title: { paddingHorizontal: space.xs },
  items: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});

export default memo(Section);
