import { memo, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 300;

/** Covers what has just appeared for a moment, so that the second half of a double tap hits nothing. */
const TapShield = (): ReactElement | null => {
  const [raised, setRaised] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return raised ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
};

export default memo(TapShield);
