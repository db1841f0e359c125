import { judgeRoute } from '@wide-berth/core';

import { usePrompts } from '../../components/prompts/usePrompts';
import { useStartTrip } from '../../hooks/useStartTrip';
import { useAppStore } from '../../store/hooks';
import { selectAvoidNarrow } from '../../store/planning/selectors';
import { obstacleQuestion } from '../../wording/obstacles';
import { selectChosenRoute } from './briefedRoute';

/** Gives the function that starts the selected route, asking first if anything bars the vehicle. */
export function useConfirmedStart(): () => Promise<void> {
  const store = useAppStore();
  const { confirm } = usePrompts();
  const startTrip = useStartTrip();

  return async () => {
    const state = store.getState();
    const chosen = selectChosenRoute(state);
    const { destination } = state.journey;
    if (!chosen || !destination) return;
    const { plan, vehicle, notices } = chosen.offer;
    // Judged again, because a timed limit may have come into force since the route was planned.
    const candidate = judgeRoute(chosen.route, vehicle, Date.now());
    const question = obstacleQuestion(candidate, vehicle);
    if (question && !(await confirm(question))) return;
    await startTrip({
      candidate,
      plan: { ...plan, avoidNarrow: selectAvoidNarrow(state) },
      vehicle,
      notices,
      destinationLabel: destination.label,
    });
  };
}
