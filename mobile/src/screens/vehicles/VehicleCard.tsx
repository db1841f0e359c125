import { VEHICLE_MEASURES, type VehicleProfile } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Copy from '../../components/Copy';
import RoundButton from '../../components/RoundButton';
import { PRESSED, space, themedStyles, TOUCH_TARGET, useTheme } from '../../theme';
import VehiclePicture from './drawings/VehiclePicture';
import { formatMeasure } from './formatMeasure';

interface Props {
  vehicle: VehicleProfile;
  onChoose: (vehicle: VehicleProfile) => void;
  onMenu: (vehicle: VehicleProfile) => void;
}

const VehicleCard = ({ vehicle, onChoose, onMenu }: Props): ReactElement => {
  const styles = useStyles();
  const { t } = useTranslation(['vehicles', 'common']);
  const { colours, tones } = useTheme();
  const { name, kind, active, towing } = vehicle;
  return (
    <Card selected={active} style={styles.card}>
      <Pressable
        role="radio"
        aria-checked={active}
        onPress={() => onChoose(vehicle)}
        style={({ pressed }) => [styles.body, pressed && PRESSED]}
      >
        <View style={styles.top}>
          <VehiclePicture
            kind={kind}
            width={96}
            colour={active ? tones.brand.ink : tones.neutral.ink}
            ground={colours.card}
          />
          <View style={styles.names}>
            <Copy variant="heading">{name}</Copy>
            <View style={styles.badges}>
              {active && <Badge label={t('active')} tone="brand" icon="checkmark-circle" />}
              {name !== t(`kinds.${kind}`) && <Badge label={t(`kinds.${kind}`)} />}
              {towing && kind !== 'car_caravan' && <Badge label={t('towingBadge')} />}
            </View>
          </View>
        </View>
        <View style={styles.sizes}>
          {VEHICLE_MEASURES.map((measure) => {
            const size = vehicle[measure];
            return (
              size !== undefined && (
                <View key={measure} style={styles.size}>
                  <Copy variant="caption" ink="muted">
                    {t(`measures.${measure}`)}
                  </Copy>
                  <Copy variant="strong">{formatMeasure(measure, size, 'metric')}</Copy>
                  {measure !== 'weightT' && (
                    <Copy variant="caption" ink="muted">
                      {formatMeasure(measure, size, 'imperial')}
                    </Copy>
                  )}
                </View>
              )
            );
          })}
        </View>
      </Pressable>
      <View style={styles.menu}>
        <RoundButton
          icon="ellipsis-horizontal"
          ink="muted"
          label={t('common:optionsFor', { name })}
          onPress={() => onMenu(vehicle)}
        />
      </View>
    </Card>
  );
};

const useStyles = themedStyles(({ colours }) => ({
  card: { padding: 0 },
  body: { gap: space.m, padding: space.l },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.m,
    paddingRight: TOUCH_TARGET - space.m,
  },
  names: { maxWidth: '100%', gap: space.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  sizes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.m,
    paddingTop: space.m,
    borderTopWidth: 1,
    borderTopColor: colours.line,
  },
  size: { flexGrow: 1 },
  menu: { position: 'absolute', top: space.xs, right: space.xs },
}));

export default memo(VehicleCard);
