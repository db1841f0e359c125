import type { RoadFacts } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { corner, lift, space, themedStyles } from '../../theme';
import { dotted } from '../../wording/roadNames';
import DriveText from './text/DriveText';

interface Props {
  road: RoadFacts | null;
  /** A pill over the map, rather than a line in the bottom card. */
  floating?: boolean;
}

const CurrentRoad = ({ road, floating }: Props): ReactElement => {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const name = dotted(road?.ref, road?.name);
  return (
    <View
      role="group"
      aria-label={t('currentRoad')}
      style={[floating ? styles.pill : styles.line, !name && styles.unnamed]}
    >
      <DriveText size="small" centred={!floating}>
        {name || ' '}
      </DriveText>
    </View>
  );
};

const useStyles = themedStyles(({ colours }) => ({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: corner.l,
    backgroundColor: colours.card,
    ...lift.mid,
  },
  line: { paddingHorizontal: space.s, paddingTop: 2 },
  // It keeps its room, so that its neighbours do not hop about.
  unnamed: { opacity: 0 },
}));

export default memo(CurrentRoad);
