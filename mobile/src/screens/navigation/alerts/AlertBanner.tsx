import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import IconDisc from '../../../components/IconDisc';
import HazardTriangle from '../../../components/signs/HazardTriangle';
import LimitRoundel from '../../../components/signs/LimitRoundel';
import NoEntrySign from '../../../components/signs/NoEntrySign';
import { corner, lift, SIGN_COLOURS, space, useTheme } from '../../../theme';
import DriveButton from '../DriveButton';
import SpeedRoundel from '../SpeedRoundel';
import DriveText from '../text/DriveText';
import type { DriveAlert } from './driveAlerts';

const AlertBanner = ({
  tone,
  picture,
  title,
  lines,
  limitMph,
  actions,
}: DriveAlert): ReactElement => {
  const { colours, tones } = useTheme();
  const fills = { danger: tones.danger.solid, caution: tones.caution.tint };
  const backgroundColor = tone === 'danger' || tone === 'caution' ? fills[tone] : colours.card;
  const ink = tone === 'danger' ? 'onSolid' : 'plain';
  return (
    <View role="group" aria-label={title} style={[styles.banner, { backgroundColor }]}>
      <View style={styles.row}>
        {'icon' in picture && <IconDisc icon={picture.icon} size={40} />}
        {'symbol' in picture && <HazardTriangle {...picture} />}
        {'noEntry' in picture && <NoEntrySign />}
        {'kind' in picture && (
          <View style={styles.signBorder}>
            <LimitRoundel {...picture} size={42} />
          </View>
        )}
        <View style={styles.words}>
          <DriveText role="alert" size="medium" ink={ink}>
            {title}
          </DriveText>
          {lines.length > 0 && (
            <DriveText size="medium" ink={ink} style={styles.detail}>
              {lines.join('. ')}
            </DriveText>
          )}
        </View>
        {!!limitMph && <SpeedRoundel mph={limitMph} size={44} />}
      </View>
      {actions && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <DriveButton key={action.label} {...action} wide />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: corner.l,
    ...lift.mid,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  actions: { flexDirection: 'row', gap: space.s },
  // Keeps a sign's red ring distinct from a red banner.
  signBorder: { padding: 2, borderRadius: corner.full, backgroundColor: SIGN_COLOURS.face },
  words: { flex: 1 },
  detail: { fontWeight: '400' },
});

export default memo(AlertBanner);
