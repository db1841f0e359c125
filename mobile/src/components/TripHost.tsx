import { memo } from 'react';

import { useLocationWatch } from '../hooks/useLocationWatch';
import { useResumeOffer } from '../hooks/useResumeOffer';

/** Does what no one screen owns: following the position, and offering to resume a trip. */
const TripHost = (): null => {
  useLocationWatch();
  useResumeOffer();
  return null;
};

export default memo(TripHost);
