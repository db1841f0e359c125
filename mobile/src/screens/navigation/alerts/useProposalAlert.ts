import { flaggedStretches, formatDuration, obstaclesAmong, type Vehicle } from '@wide-berth/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrompts } from '../../../components/prompts/usePrompts';
import { useAppStore } from '../../../store/hooks';
import { acceptProposal } from '../../../store/trip/driving';
import { type Proposal, proposalDeclined } from '../../../store/trip/slice';
import { obstacleQuestion, stretchAsObstacle } from '../../../wording/obstacles';
import { type DriveAlert, verdictPicture } from './driveAlerts';

/** The banner that asks about a quicker route, or about a blocked one when there is no other. */
export function useProposalAlert(proposal: Proposal | null, vehicle: Vehicle): DriveAlert | null {
  const { t } = useTranslation('navigation');
  const store = useAppStore();
  const { confirm } = usePrompts();

  return useMemo((): DriveAlert | null => {
    if (!proposal) return null;
    const { route } = proposal;
    const accept = async (): Promise<void> => {
      const question = obstacleQuestion(route, vehicle);
      if (!question || (await confirm(question))) store.dispatch(acceptProposal(proposal));
    };

    if (proposal.reason === 'faster') {
      return {
        id: 'proposal',
        tone: 'neutral',
        picture: { icon: 'flash' },
        title: t('faster.title', { time: formatDuration(proposal.savingS) }),
        lines: [t('faster.message')],
        actions: [
          { label: t('faster.decline'), onPress: () => store.dispatch(proposalDeclined()) },
          { label: t('faster.accept'), onPress: accept },
        ],
      };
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
      actions: [{ label: t('blocked.accept'), onPress: accept }],
    };
  }, [proposal, vehicle, confirm, store, t]);
}
