import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../components/Button';
import Copy from '../../components/Copy';
import RoundButton from '../../components/RoundButton';
import { useStoreDispatch, useStoreValue } from '../../store/hooks';
import { journeyCleared } from '../../store/slices/journey';
import { corner, lift, space, themedStyles } from '../../theme';
import { dotted } from '../../wording/roadNames';

/** The choices made so far, so that none of them shapes a route unseen. */
const JourneyCard = (): ReactElement | null => {
  const styles = useStyles();
  const { t } = useTranslation('explore');
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const { start, destination, included, excluded } = useStoreValue((state) => state.journey);
  const choices = dotted(
    start && t('journey.from', { name: start.label }),
    included.length > 0 && t('journey.included', { count: included.length }),
    excluded.length > 0 && t('journey.excluded', { count: excluded.length }),
  );
  if (!destination && !choices) return null;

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
      <View style={styles.actions}>
        <Button
          label={t(destination ? 'journey.routes' : 'journey.plan')}
          onPress={() =>
            destination
              ? navigation.navigate('RouteOptions')
              : navigation.navigate('Search', { purpose: 'destination' })
          }
          style={styles.button}
        />
        <RoundButton
          icon="close"
          ink="muted"
          label={t('journey.clear')}
          onPress={() => dispatch(journeyCleared())}
        />
      </View>
    </View>
  );
};

const useStyles = themedStyles(({ colours }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.s,
    paddingLeft: space.m,
    borderRadius: corner.m,
    backgroundColor: colours.card,
    ...lift.mid,
  },
  words: { flexGrow: 100, maxWidth: '100%', gap: 2 },
  actions: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  button: { flexGrow: 1, minHeight: 44 },
}));

export default memo(JourneyCard);
