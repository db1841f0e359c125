import { boxHolds, type LonLat } from '@wide-berth/core';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services';
import type { MapViewProps, Viewport } from '../../services/map';
import { useStoreValue } from '../../store/hooks';
import { selectRegionCopies } from '../../store/regions/selectors';
import { selectOnline } from '../../store/slices/lifecycle';
import { corner, lift, MAX_TEXT_SCALE, space, themedStyles, useTheme } from '../../theme';
import Copy from '../Copy';
import TextScaleLimit from '../TextScaleLimit';

interface Props extends Omit<MapViewProps, 'scheme' | 'archives' | 'offline'> {
  /** Says why the map is empty where there is neither a connection nor a downloaded region. */
  explainsGaps?: boolean;
  /** Shown opposite the credit, inside the margin that `fitBounds` keeps free. */
  caption?: string;
}

/** The map as screens use it: themed, credited, and drawn from downloaded regions where it can be. */
const AppMap = ({ explainsGaps, caption, onViewportChange, ...rest }: Props): ReactElement => {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { dark } = useTheme();
  const { MapView } = useServices().map;
  const archives = useStoreValue(selectRegionCopies);
  const offline = !useStoreValue(selectOnline);
  const [centre, setCentre] = useState<LonLat | null>(null);

  const viewportChanged = useCallback(
    (viewport: Viewport) => {
      setCentre(viewport.centre);
      onViewportChange?.(viewport);
    },
    [onViewportChange],
  );
  const inGap = offline && centre !== null && !archives.some(({ bbox }) => boxHolds(bbox, centre));

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        {...rest}
        scheme={dark ? 'dark' : 'light'}
        archives={archives}
        offline={offline}
        onViewportChange={viewportChanged}
      />
      <View style={[StyleSheet.absoluteFill, styles.clearArea, rest.insets]}>
        {explainsGaps && inGap && (
          <View style={styles.note}>
            <TextScaleLimit maxScale={MAX_TEXT_SCALE.controls}>
              <Copy variant="label" centred aria-live="polite">
                {t('notKept')}
              </Copy>
            </TextScaleLimit>
          </View>
        )}
        <View style={styles.footer}>
          <Copy ink="muted" fixedSize style={styles.footnote}>
            {t('credit')}
          </Copy>
          {!!caption && (
            <Copy variant="label" fixedSize style={styles.footnote}>
              {caption}
            </Copy>
          )}
        </View>
      </View>
    </View>
  );
};

const useStyles = themedStyles(({ colours }) => ({
  clearArea: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  note: {
    maxWidth: 280,
    padding: space.m,
    borderRadius: corner.m,
    backgroundColor: colours.card,
    ...lift.mid,
  },
  footer: {
    position: 'absolute',
    left: space.s,
    right: space.s,
    bottom: 2,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'space-between',
    gap: 2,
  },
  footnote: {
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    overflow: 'hidden',
    fontSize: 10,
    backgroundColor: `${colours.card}E6`,
  },
}));

export default memo(AppMap);
