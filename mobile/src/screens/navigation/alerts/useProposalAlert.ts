import {
  flaggedStretches,
  formatDuration,
  obstaclesAmong,
  travelTimeS,
  type Vehicle,
} from '@wide-berth/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrompts } from '../../../components/prompts/usePrompts';
import { useAppStore, useStoreValue } from '../../../store/hooks';
import { selectUnits } from '../../../store/slices/settings';
import { acceptProposal } from '../../../store/trip/driving';
import { type Proposal, proposalDeclined } from '../../../store/trip/slice';
import { formatNonZeroCounts } from '../../../wording/candidates';
import { obstacleQuestion, stretchAsObstacle } from '../../../wording/obstacles';
import { dotted } from '../../../wording/roadNames';
import { createClosureAlert, type DriveAlert, verdictPicture } from './driveAlerts';

/** The banner that offers a quicker route, a diversion, or a blocked route when there is no other. */
export function useProposalAlert(
  proposal: Proposal | null,
  vehicle: Vehicle,
  toClosureM: number,
): DriveAlert | null {
  const { t } = useTranslation('navigation');
  const store = useAppStore();
  const { confirm } = usePrompts();
  const units = useStoreValue(selectUnits);

  return useMemo((): DriveAlert | null => {
    if (!proposal) return null;
    const { route } = proposal;
    const accept = async (): Promise<void> => {
      const question = obstacleQuestion(route, vehicle);
      if (!question || (await confirm(question))) store.dispatch(acceptProposal(proposal));
    };

    const switchActions: DriveAlert['actions'] = [
      {
        label: t('proposal.decline'),
        tone: 'neutral',
        onPress: () => store.dispatch(proposalDeclined()),
      },
      { label: t('proposal.accept'), tone: 'brand', onPress: accept },
    ];

    if (proposal.reason === 'faster') {
      return {
        id: 'proposal',
        tone: 'neutral',
        picture: { icon: 'flash' },
        title: t('faster.title', { time: formatDuration(proposal.savingS) }),
        lines: [t('faster.message')],
        actions: switchActions,
      };
    }
    if (proposal.reason === 'closure') {
      const alert = createClosureAlert(toClosureM, units);
      const summary = dotted(formatDuration(travelTimeS(route)), formatNonZeroCounts(route));
      const lines = [...alert.lines, t('closure.diversion', { summary })];
      return { ...alert, id: 'proposal', lines, actions: switchActions };
    }
    const [obstacle] = obstaclesAmong(
      flaggedStretches(route, vehicle, Date.parse(proposal.plan.createdAt)),
    );
    return {
      id: 'proposal',
      tone: 'neutral',
      picture: verdictPicture(obstacle.verdict),
      title: stretchAsObstacle(obstacle, route, vehicle),
      lines: [],
      actions: [{ label: t('blocked.accept'), tone: 'danger', onPress: accept }],
    };
  }, [proposal, vehicle, toClosureM, units, confirm, store, t]);
}
