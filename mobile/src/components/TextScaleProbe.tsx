import { memo, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import Copy from './Copy';
import { useLayoutSize } from '../hooks/useLayoutSize';

const SAMPLE = 'MMMM';
const UNMEASURED = { width: 0, height: 0 };

/** Measures how much the system enlarges text. Browsers do not report it, and Android's is uneven. */
const TextScaleProbe = ({ onScale }: { onScale: (scale: number) => void }): ReactElement => {
  const [scaled, onScaledLayout] = useLayoutSize(UNMEASURED);
  const [fixed, onFixedLayout] = useLayoutSize(UNMEASURED);
  useEffect(() => {
    if (scaled.width && fixed.width) onScale(scaled.width / fixed.width);
  }, [scaled.width, fixed.width, onScale]);

  return (
    <View aria-hidden style={styles.probe}>
      <Copy onLayout={onScaledLayout}>{SAMPLE}</Copy>
      <Copy fixedSize onLayout={onFixedLayout}>
        {SAMPLE}
      </Copy>
    </View>
  );
};

const styles = StyleSheet.create({
  probe: { position: 'absolute', alignItems: 'flex-start', opacity: 0, pointerEvents: 'none' },
});

export default memo(TextScaleProbe);
