import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { expo as app } from '../../../app.json';
import Brand from '../../components/Brand';
import Disclaimer from '../../components/Disclaimer';
import Page from '../../components/Page';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import type { StackProps } from '../../navigators/routes';

const CREDITS = ['map', 'postcodes', 'software'] as const;

const AboutScreen = ({ navigation }: StackProps<'About'>): ReactElement => {
  const { t } = useTranslation('settings', { keyPrefix: 'about' });
  return (
    <Page title={t('title')} onBack={navigation.goBack}>
      <Brand caption={t('version', { version: app.version })} />
      <Disclaimer />
      <RowGroup title={t('privacy.title')}>
        <Row
          icon="phone-portrait"
          label={t('privacy.device.label')}
          hint={t('privacy.device.hint')}
        />
        <Row icon="lock-closed" label={t('privacy.server.label')} hint={t('privacy.server.hint')} />
      </RowGroup>
      <RowGroup title={t('credits.title')}>
        {CREDITS.map((credit) => (
          <Row
            key={credit}
            label={t(`credits.${credit}.label`)}
            hint={t(`credits.${credit}.hint`)}
          />
        ))}
      </RowGroup>
    </Page>
  );
};

export default memo(AboutScreen);
