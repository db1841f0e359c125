import { isMeasured, limitsOf, type RoadFacts, type RoadVerdict } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import IconDisc from '../../components/IconDisc';
import RowGroup from '../../components/RowGroup';
import SignRow from '../../components/SignRow';
import LimitRoundel from '../../components/signs/LimitRoundel';
import { signFace } from '../../components/signs/signMarks';
import { banName, banPlate, limitName, signPlate } from '../../wording/signs';

interface Props {
  road: RoadFacts;
  verdict: RoadVerdict | null;
}

/** The qualifiers of each sign that the verdict does not describe, and the passing places. */
const RoadNotes = ({ road, verdict }: Props): ReactElement | null => {
  const { t } = useTranslation('roads');
  const told = Object.values(verdict ?? {});
  const notes = [
    ...limitsOf(road)
      .filter(isMeasured)
      .filter((limit) => signPlate(limit) !== '' && !told.includes(limit))
      .map((limit) => ({
        title: limitName(limit),
        detail: signPlate(limit),
        picture: <LimitRoundel {...signFace(limit)} />,
      })),
    ...(road.bans ?? [])
      .filter((ban) => !told.includes(ban))
      .map((ban) => ({
        title: banName(ban),
        detail: banPlate(ban),
        picture: <LimitRoundel {...signFace()} />,
      })),
  ];
  if (road.passingPlaceCount) {
    const title = t('detail.passingPlaces', { count: road.passingPlaceCount });
    notes.push({ title, detail: '', picture: <IconDisc icon="swap-horizontal" /> });
  }
  const distinct = new Map(notes.map((note) => [`${note.title} ${note.detail}`, note]));
  if (distinct.size === 0) return null;

  return (
    <RowGroup>
      {[...distinct].map(([key, note]) => (
        <SignRow key={key} {...note} />
      ))}
    </RowGroup>
  );
};

export default memo(RoadNotes);
