import { memo, type ReactElement } from 'react';

import Icon, { type IconName } from '../../../components/Icon';
import type { Tone } from '../../../theme';
import DriveText from '../text/DriveText';
import HeadCard from './HeadCard';

export interface HeadMessage {
  tone: Tone;
  icon: IconName;
  title: string;
  lines: string[];
}

/** Takes the next turn's place when there is no turn to give. */
const MessageCard = ({ tone, icon, title, lines }: HeadMessage): ReactElement => (
  <HeadCard tone={tone} picture={<Icon name={icon} size={44} ink="onSolid" />}>
    <DriveText size="large" ink="onSolid" aria-live="polite">
      {title}
    </DriveText>
    {lines.map((line, index) => (
      <DriveText key={line} size={index === 0 ? 'medium' : 'small'} ink="onSolid">
        {line}
      </DriveText>
    ))}
  </HeadCard>
);

export default memo(MessageCard);
