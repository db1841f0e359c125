import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import Copy from '../../components/Copy';
import RoundButton from '../../components/RoundButton';
import { useStoreDispatch, useStoreValue } from '../../store/hooks';
import { swapEnds } from '../../store/planning/journeyEnds';
import { selectFix } from '../../store/slices/location';
import { corner, lift, PRESSED, space, themedStyles, TOUCH_TARGET } from '../../theme';

interface Props {
  /** On the road, the trip runs from here to where it was going. */
  fixed: boolean;
  /** Over the map, it also holds the back button. */
  floating?: boolean;
}

const JourneyEnds = ({ fixed, floating }: Props): ReactElement => {
  const styles = useStyles();
  const { t } = useTranslation(['routes', 'search', 'common']);
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const start = useStoreValue((state) => state.journey.start);
  const destination = useStoreValue((state) => state.journey.destination);
  const located = useStoreValue((state) => selectFix(state) !== null);

  const end = (purpose: 'start' | 'destination', name: string): ReactElement => (
    <Pressable
      role="button"
      aria-label={t(purpose === 'start' ? 'from' : 'to', { name })}
      disabled={fixed}
      onPress={() => navigation.navigate('Search', { purpose })}
      style={({ pressed }) => [styles.end, purpose === 'start' && styles.ruled, pressed && PRESSED]}
    >
      <View style={[styles.dot, styles[purpose]]} />
      <Copy variant={purpose === 'start' ? 'body' : 'strong'} style={styles.fill}>
        {name}
      </Copy>
    </Pressable>
  );

  return (
    <View style={[styles.card, floating && styles.floating, fixed && styles.fixed]}>
      {floating && (
        <RoundButton icon="arrow-back" label={t('common:back')} onPress={navigation.goBack} />
      )}
      <View style={styles.fill}>
        {end('start', start?.label ?? t('search:currentLocation'))}
        {end('destination', destination?.label ?? '')}
      </View>
      {!fixed && (
        <RoundButton
          icon="swap-vertical"
          ink="brand"
          label={t('swap')}
          disabled={!start && !located}
          onPress={() => dispatch(swapEnds())}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles(({ colours, route }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.l,
    paddingRight: space.xs,
    borderRadius: corner.l,
    backgroundColor: colours.card,
    ...lift.low,
  },
  floating: { paddingLeft: space.xs, ...lift.mid },
  fixed: { paddingRight: space.l },
  fill: { flex: 1 },
  end: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.m },
  ruled: { borderBottomWidth: 1, borderBottomColor: colours.line },
  dot: { width: 12, height: 12, borderRadius: corner.full },
  start: { borderWidth: 3, borderColor: route.start },
  destination: { backgroundColor: route.end },
}));

export default memo(JourneyEnds);
