import { limitFigures, TIGHT_FIT_M, type Dimension, type TightestPoint } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import FactTile from '../../components/FactTile';
import type { Ink } from '../../components/ink';
import { clearance } from '../../wording/signs';
import type { BriefedRoute } from './briefedRoute';
import Section from './Section';
import type { Lens } from './useRouteOptions';

interface Props {
  briefed: BriefedRoute;
  lens: Lens;
}

function inkFor({ limit, spare, source }: TightestPoint): Ink {
  if (spare < 0) return source === 'access' ? 'caution' : 'danger';
  return limit.dimension !== 'weight' && spare <= TIGHT_FIT_M ? 'caution' : 'plain';
}

const TightestTiles = ({ briefed: { tightest, offer }, lens }: Props): ReactElement => {
  const { t } = useTranslation(['routes', 'roads']);
  const dimensions: Dimension[] = ['height', 'width', 'weight'];
  if (tightest.length) dimensions.push('length');

  return (
    <Section title={t('tightest.title')}>
      {dimensions.map((dimension) => {
        const point = tightest[dimension];
        const label = t(
          point?.source === 'road' ? 'roads:detail.facts.road' : `roads:limit.${dimension}`,
        );
        return point ? (
          <FactTile
            key={dimension}
            label={label}
            value={limitFigures(point.limit).asSigned}
            note={
              point.source === 'access'
                ? t('tightest.forAccess')
                : clearance(point.limit, offer.vehicle)
            }
            ink={inkFor(point)}
            onPress={() => lens.inspect(point)}
          />
        ) : (
          <FactTile key={dimension} label={label} value={t('tightest.notMapped')} ink="muted" />
        );
      })}
    </Section>
  );
};

export default memo(TightestTiles);
