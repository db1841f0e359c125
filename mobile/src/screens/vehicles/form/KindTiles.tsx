import { VEHICLE_KINDS, type VehicleKind } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import Copy from '../../../components/Copy';
import { corner, lift, PRESSED, space, themedStyles, useTheme } from '../../../theme';
import VehiclePicture from '../drawings/VehiclePicture';

interface Props {
  value: VehicleKind | undefined;
  onChange: (kind: VehicleKind) => void;
}

const KindTiles = ({ value, onChange }: Props): ReactElement => {
  const styles = useStyles();
  const { t } = useTranslation('vehicles');
  const { colours, tones } = useTheme();
  return (
    <View role="radiogroup" aria-label={t('form.kind')} style={styles.tiles}>
      {VEHICLE_KINDS.map((kind) => {
        const chosen = kind === value;
        const ground = chosen ? tones.brand.solid : colours.card;
        return (
          <Pressable
            key={kind}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(kind)}
            style={({ pressed }) => [styles.tile, { backgroundColor: ground }, pressed && PRESSED]}
          >
            <VehiclePicture
              kind={kind}
              width={88}
              colour={chosen ? colours.onSolid : tones.neutral.ink}
              ground={ground}
            />
            <Copy variant="label" ink={chosen ? 'onSolid' : 'plain'} centred>
              {t(`kinds.${kind}`)}
            </Copy>
          </Pressable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(() => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    gap: 6,
    paddingVertical: space.m,
    paddingHorizontal: space.s,
    borderRadius: corner.m,
    ...lift.low,
  },
}));

export default memo(KindTiles);
