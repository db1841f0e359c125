import { boxHolds, MAX_REGIONS, regionsAlong, type Bbox, type LonLat } from '@wide-berth/core';
import prettyBytes from 'pretty-bytes';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { usePrompts } from '../../components/prompts/usePrompts';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { useServices } from '../../services';
import { failureOf } from '../../services/backend';
import { showToast } from '../../services/toasts';
import { useAppStore, useStoreValue } from '../../store/hooks';
import { regionOrdered, type RegionOrder } from '../../store/regions/slice';
import { selectOnline } from '../../store/slices/lifecycle';
import { suggestName } from './regionWords';

/** The boxes along a route that hold some part of it which no kept region does. */
function missingBoxes(line: readonly LonLat[], kept: Bbox[]): Bbox[] {
  const bare = line.filter((point) => !kept.some((box) => boxHolds(box, point)));
  return regionsAlong(line).filter((box) => bare.some((point) => boxHolds(box, point)));
}

const covers = (boxes: Bbox[], line: readonly LonLat[]): boolean =>
  line.every((point) => boxes.some((box) => boxHolds(box, point)));

const KeepOfflineRow = ({ line }: { line: readonly LonLat[] }): ReactElement => {
  const { t } = useTranslation(['regions', 'common']);
  const store = useAppStore();
  const { backend } = useServices();
  const { confirm } = usePrompts();
  const online = useStoreValue(selectOnline);
  const listed = useStoreValue(({ regions }) => regions.map(({ bbox }) => bbox), shallowEqual);
  const usable = useStoreValue(
    ({ regions }) =>
      regions
        .filter(({ fileName, fault }) => fileName && fault?.cause !== 'damaged')
        .map(({ bbox }) => bbox),
    shallowEqual,
  );
  const ordered = useMemo(() => covers(listed, line), [listed, line]);
  const kept = useMemo(() => covers(usable, line), [usable, line]);
  const [estimating, setEstimating] = useState(false);

  const estimate = async (boxes: Bbox[]): Promise<RegionOrder[]> => {
    const estimates = await Promise.all(boxes.map((bbox) => backend.regions.estimate(bbox)));
    return estimates.reduce<RegionOrder[]>((orders, { sizeBytes, placeName }, i) => {
      const name = suggestName(placeName, [...store.getState().regions, ...orders]);
      return [...orders, { name, sizeBytes, bbox: boxes[i] }];
    }, []);
  };

  const offer = async (orders: RegionOrder[]): Promise<void> => {
    const agreed = await confirm({
      icon: 'cloud-download-outline',
      title: t('journey.label'),
      message: t('journey.message', {
        count: orders.length,
        names: orders.map(({ name }) => name).join(', '),
        size: prettyBytes(orders.reduce((total, { sizeBytes }) => total + sizeBytes, 0)),
      }),
      confirmLabel: t('editor.download'),
    });
    if (agreed) orders.forEach((order) => store.dispatch(regionOrdered(order)));
  };

  const propose = (): void => {
    const boxes = missingBoxes(line, listed);
    const excess = listed.length + boxes.length - MAX_REGIONS;
    if (excess > 0) {
      return showToast(
        'error',
        t('journey.noRoom.title'),
        t('journey.noRoom.message', { count: boxes.length, most: MAX_REGIONS, excess }),
      );
    }
    setEstimating(true);
    estimate(boxes)
      .finally(() => setEstimating(false))
      .then(offer, (error: unknown) => {
        const failure = failureOf(error);
        showToast(
          'error',
          t(`common:failure.${failure}.title`),
          t(`common:failure.${failure}.message`),
        );
      });
  };

  const states = { kept, ordered, offline: !online, estimating };
  const state = (['kept', 'ordered', 'offline', 'estimating'] as const).find(
    (name) => states[name],
  );
  return (
    <RowGroup>
      <Row
        icon={kept ? 'cloud-done' : 'cloud-download'}
        tone={kept ? 'good' : 'brand'}
        label={t('journey.label')}
        hint={t(`journey.${state ?? 'hint'}`)}
        onPress={state ? undefined : propose}
      />
    </RowGroup>
  );
};

export default memo(KeepOfflineRow);
