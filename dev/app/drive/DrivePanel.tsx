import type { PlannedRoute } from '@wide-berth/core';
import Copy from '@wide-berth/mobile/src/components/Copy';
import Icon, { type IconName } from '@wide-berth/mobile/src/components/Icon';
import { useStoreValue } from '@wide-berth/mobile/src/store/hooks';
import { selectIsGuiding } from '@wide-berth/mobile/src/store/trip/selectors';
import { darkTheme, PRESSED, space, TOUCH_TARGET } from '@wide-berth/mobile/src/theme';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { SimulatedVehicle } from './SimulatedVehicle';

const RATES = [1, 4, 16, 64];

interface ControlProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

const Control = ({ icon, label, onPress }: ControlProps): ReactElement => (
  <Pressable
    role="button"
    onPress={onPress}
    style={({ pressed }) => [styles.control, pressed && PRESSED]}
  >
    <Icon name={icon} size={14} ink="onSolid" />
    <Copy variant="label" ink="onSolid" fixedSize>
      {label}
    </Copy>
  </Pressable>
);

/** Drives the simulated vehicle. It takes a strip of its own below the app, and only on a trip. */
const DrivePanel = ({ vehicle }: { vehicle: SimulatedVehicle }): ReactElement | null => {
  const isGuiding = useStoreValue(selectIsGuiding);
  const route = useStoreValue(({ trip }) => trip.course?.route ?? null);
  const resumeAtM = useStoreValue(({ trip: { session } }) =>
    session?.state === 'idle' ? session.atM : null,
  );
  const [driving, setDriving] = useState(false);
  const [gear, setGear] = useState(0);
  const [strayedFrom, setStrayedFrom] = useState<PlannedRoute | null>(null);
  const straying = route !== null && strayedFrom === route;
  if (driving && !isGuiding) setDriving(false);

  useEffect(() => {
    if (route && resumeAtM !== null) vehicle.placeOn(route, resumeAtM);
  }, [vehicle, route, resumeAtM]);
  useEffect(() => vehicle.setRate(driving ? RATES[gear] : 0), [vehicle, driving, gear]);
  useEffect(() => (straying ? vehicle.stray() : vehicle.follow(route)), [vehicle, route, straying]);

  if (!isGuiding) return null;
  return (
    <View role="toolbar" aria-label="Simulated drive" style={styles.panel}>
      <Control
        icon={driving ? 'pause' : 'play'}
        label={driving ? 'Pause' : 'Drive'}
        onPress={() => setDriving(!driving)}
      />
      <Control
        icon="play-forward"
        label={`Speed ×${RATES[gear]}`}
        onPress={() => setGear((gear + 1) % RATES.length)}
      />
      <Control
        icon="git-branch"
        label={straying ? 'Rejoin' : 'Stray'}
        onPress={() => {
          setStrayedFrom(straying ? null : route);
          setDriving(true);
        }}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', backgroundColor: darkTheme.colours.page },
  control: {
    flex: 1,
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
});

export default memo(DrivePanel);
