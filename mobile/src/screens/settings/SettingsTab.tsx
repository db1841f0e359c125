import type { Settings } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Page from '../../components/Page';
import { usePrompts } from '../../components/prompts/usePrompts';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Segmented from '../../components/Segmented';
import SwitchRow from '../../components/SwitchRow';
import type { TabProps } from '../../navigators/routes';
import { useServices } from '../../services';
import { showToast } from '../../services/toasts';
import { useStoreDispatch, useStoreValue } from '../../store/hooks';
import { settingsChanged } from '../../store/slices/settings';
import { clearLocalData } from '../../store/storage/clearLocalData';
import { space } from '../../theme';

const UNITS = ['imperial', 'metric'] as const;

const SettingsTab = ({ navigation }: TabProps<'Settings'>): ReactElement => {
  const { t } = useTranslation('settings');
  const dispatch = useStoreDispatch();
  const { speech } = useServices();
  const { confirm } = usePrompts();
  const settings = useStoreValue((state) => state.settings);
  const avoidedCount = useStoreValue((state) => state.avoidedRoads.length);
  const change = (changes: Partial<Settings>): void => void dispatch(settingsChanged(changes));

  const testVoice = (): Promise<void> =>
    speech
      .stop()
      .then(() => speech.speak(t('voiceTest.words')))
      .catch(() => showToast('error', t('voiceTest.failed'), t('voiceTest.failedHint')));

  const clearAll = async (): Promise<void> => {
    const agreed = await confirm({
      icon: 'trash-outline',
      tone: 'danger',
      title: t('clear.title'),
      message: t('clear.message'),
      confirmLabel: t('clear.confirm'),
    });
    if (!agreed) return;
    await dispatch(clearLocalData()).catch(() =>
      showToast('error', t('clear.failed'), t('clear.failedHint')),
    );
  };

  return (
    <Page inTab title={t('title')}>
      <RowGroup title={t('routes.title')}>
        <SwitchRow
          label={t('routes.avoidNarrow')}
          hint={t('routes.avoidNarrowHint')}
          value={settings.avoidNarrowDefault}
          onChange={(avoidNarrowDefault) => change({ avoidNarrowDefault })}
        />
        <Row
          label={t('avoided.title')}
          hint={t('avoided.count', { count: avoidedCount })}
          onPress={() => navigation.navigate('AvoidedRoads')}
        />
      </RowGroup>
      <RowGroup title={t('driving.title')}>
        <SwitchRow
          label={t('driving.voice')}
          hint={t('driving.voiceHint')}
          value={settings.voiceOn}
          onChange={(voiceOn) => change({ voiceOn })}
        />
        <SwitchRow
          label={t('driving.cameras')}
          hint={t('driving.camerasHint')}
          value={settings.camerasOn}
          onChange={(camerasOn) => change({ camerasOn })}
        />
        <Row
          icon="volume-high"
          label={t('voiceTest.label')}
          hint={t('voiceTest.hint')}
          trailing={null}
          onPress={testVoice}
        />
      </RowGroup>
      <RowGroup title={t('units.title')} footnote={t('units.note')}>
        <View style={styles.units}>
          <Segmented
            label={t('units.title')}
            options={UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
            value={settings.units}
            onChange={(units) => change({ units })}
          />
        </View>
      </RowGroup>
      <RowGroup>
        <Row
          icon="information-circle"
          label={t('about.row')}
          hint={t('about.rowHint')}
          onPress={() => navigation.navigate('About')}
        />
        <Row
          icon="trash"
          tone="danger"
          label={t('clear.label')}
          trailing={null}
          onPress={clearAll}
        />
      </RowGroup>
    </Page>
  );
};

const styles = StyleSheet.create({ units: { padding: space.s } });

export default memo(SettingsTab);
