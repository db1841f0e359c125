import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import Card from '../../components/Card';
import SwitchRow from '../../components/SwitchRow';
import TextScaleLimit from '../../components/TextScaleLimit';
import { useStoreDispatch, useStoreValue } from '../../store/hooks';
import { selectAvoidNarrow } from '../../store/planning/selectors';
import { avoidNarrowSwitched } from '../../store/slices/journey';
import { candidateSelected } from '../../store/slices/routeOffer';
import { MAX_TEXT_SCALE, PRESSED, space, TOUCH_TARGET } from '../../theme';
import { selectChosenRoute, selectRankedRoutes } from './briefedRoute';
import CandidateSummary from './CandidateSummary';

const REORDER = LinearTransition.duration(200);

const CandidateList = (): ReactElement => {
  const { t } = useTranslation('routes');
  const dispatch = useStoreDispatch();
  const avoidNarrow = useStoreValue(selectAvoidNarrow);
  const ranked = useStoreValue(selectRankedRoutes);
  const chosen = useStoreValue(selectChosenRoute);
  return (
    <View>
      <TextScaleLimit maxScale={MAX_TEXT_SCALE.controls}>
        <SwitchRow
          label={t('avoidNarrow')}
          value={avoidNarrow}
          onChange={(on) => dispatch(avoidNarrowSwitched(on))}
          style={styles.toggle}
        />
      </TextScaleLimit>
      <View role="radiogroup" aria-label={t('candidates')} style={styles.cards}>
        {ranked.map((briefed) => (
          <Animated.View key={briefed.route.id} layout={REORDER}>
            <Pressable
              role="radio"
              aria-checked={briefed === chosen}
              onPress={() => dispatch(candidateSelected(briefed.route.id))}
              style={({ pressed }) => pressed && PRESSED}
            >
              <Card selected={briefed === chosen} style={styles.card}>
                <CandidateSummary briefed={briefed} />
              </Card>
            </Pressable>
          </Animated.View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  toggle: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.xs,
    paddingTop: 0,
    paddingBottom: space.s,
  },
  cards: { gap: space.s },
  card: { gap: space.s, padding: space.m },
});

export default memo(CandidateList);
