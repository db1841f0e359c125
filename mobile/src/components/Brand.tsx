import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { space } from '../theme';
import { LOGO } from '../theme/logo';
import Copy from './Copy';

const Brand = ({ caption }: { caption: string }): ReactElement => {
  const { t } = useTranslation('common');
  return (
    <View style={styles.brand}>
      <Svg aria-hidden width={76} height={76} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
        <Rect width={LOGO.size} height={LOGO.size} rx={LOGO.corner} fill={LOGO.ground} />
        {LOGO.shapes.map(({ path, fill }) => (
          <Path key={path} d={path} fill={fill} fillRule="evenodd" />
        ))}
      </Svg>
      <Copy role="heading" variant="display" centred>
        {t('appName')}
      </Copy>
      <Copy ink="muted" centred>
        {caption}
      </Copy>
    </View>
  );
};

const styles = StyleSheet.create({ brand: { alignItems: 'center', gap: space.s } });

export default memo(Brand);
