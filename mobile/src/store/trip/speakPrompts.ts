import { REPEAT_TOPIC } from '@wide-berth/core';

import type { StartListening } from '../types';
import { promptsRaised, routeTaken } from './slice';
import { VoiceQueue } from './VoiceQueue';

/** Keeps the voice in step with the trip. */
export function speakPrompts(startListening: StartListening): void {
  let voice: VoiceQueue | undefined;
  startListening({
    predicate: (action, now, before) =>
      promptsRaised.match(action) || now.trip !== before.trip || now.settings !== before.settings,
    effect(action, { getState, getOriginalState, extra }) {
      voice ??= new VoiceQueue(extra.speech);
      const { trip, settings } = getState();
      const before = getOriginalState();
      const leftRoute =
        trip.session?.state === 'offRoute' && before.trip.session?.state === 'navigating';

      voice.moveTo(trip.guidance?.progress.atM ?? 0);
      if (!trip.session || (before.settings.voiceOn && !settings.voiceOn)) voice.silence();
      else if (leftRoute || routeTaken.match(action)) voice.leaveRoute();
      else if (promptsRaised.match(action)) {
        // A driver who asks to hear the turn again hears it, muted or not.
        voice.add(action.payload.filter(({ topic }) => settings.voiceOn || topic === REPEAT_TOPIC));
      }
    },
  });
}
