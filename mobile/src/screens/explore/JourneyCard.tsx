import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../components/Button';
import Copy from '../../components/Copy';
import RoundButton from '../../components/RoundButton';
import { useLargeText } from '../../hooks/useTextScale';
import { useStoreDispatch, useStoreValue } from '../../store/hooks';
import { journeyCleared } from '../../store/slices/journey';
import { corner, lift, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { dotted } from '../../wording/roadNames';

/** The choices made so far, so that none of them shapes a route unseen. */
const JourneyCard = (): ReactElement | null => {
  const styles = useStyles();
  const { t } = useTranslation('explore');
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const { start, destination, included, excluded } = useStoreValue((state) => state.journey);
  const largeText = useLargeText();
  const choices = dotted(
    start && t('journey.from', { name: start.label }),
    included.length > 0 && t('journey.included', { count: included.length }),
    excluded.length > 0 && t('journey.excluded', { count: excluded.length }),
  );
  if (!destination && !choices) return null;
  const next = destination
    ? { label: t('journey.routes'), onPress: () => navigation.navigate('RouteOptions') }
    : {
        label: t('journey.plan'),
        onPress: () => navigation.navigate('Search', { purpose: 'destination' }),
      };

  return (
    <View style={styles.card}>
      <View style={styles.words}>
        <Copy variant="strong">
          {destination ? t('journey.to', { name: destination.label }) : t('journey.next')}
        </Copy>
        <Copy variant="caption" ink="muted">
          {choices || t('journey.hint')}
        </Copy>
      </View>
      {largeText ? (
        <RoundButton icon="arrow-forward-circle" ink="brand" {...next} />
      ) : (
        <Button {...next} style={styles.button} />
      )}
      <RoundButton
        icon="close"
        ink="muted"
        label={t('journey.clear')}
        onPress={() => dispatch(journeyCleared())}
      />
    </View>
  );
};

const useStyles = themedStyles(({ colours }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.s,
    paddingLeft: space.m,
    borderRadius: corner.m,
    backgroundColor: colours.card,
    ...lift.mid,
  },
  words: { flex: 1, gap: 2, paddingRight: space.s },
  button: { minHeight: TOUCH_TARGET },
}));

export default memo(JourneyCard);
