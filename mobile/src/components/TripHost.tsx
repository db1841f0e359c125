import { memo } from 'react';

import { useLocationWatch } from '../hooks/useLocationWatch';
import { useResumeOffer } from '../hooks/useResumeOffer';
import { useReturnToTrip } from '../hooks/useReturnToTrip';

/** Does what no one screen owns: following the position, and offering to resume a trip. */
const TripHost = (): null => {
  useLocationWatch();
  useResumeOffer();
  useReturnToTrip();
  return null;
};

export default memo(TripHost);
