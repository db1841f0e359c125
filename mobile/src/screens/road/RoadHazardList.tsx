import type { Hazard } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';

import RowGroup from '../../components/RowGroup';
import SignRow from '../../components/SignRow';
import HazardTriangle from '../../components/signs/HazardTriangle';
import { hazardSymbol } from '../../components/signs/signMarks';
import { hazardWording } from '../../wording/hazards';

interface Props {
  hazards: Hazard[];
  roadWidthM: number | null;
}

/** A road's hazards, with one row per distinct description. */
const RoadHazardList = ({ hazards, roadWidthM }: Props): ReactElement | null => {
  if (hazards.length === 0) return null;
  const rowsByText = new Map(
    hazards.map((hazard) => {
      const { title, detail } = hazardWording(hazard, roadWidthM);
      return [`${title} ${detail}`, { title, detail, symbol: hazardSymbol(hazard) }];
    }),
  );
  return (
    <RowGroup>
      {[...rowsByText].map(([text, { symbol, ...row }]) => (
        <SignRow key={text} picture={<HazardTriangle symbol={symbol} />} {...row} />
      ))}
    </RowGroup>
  );
};

export default memo(RoadHazardList);
