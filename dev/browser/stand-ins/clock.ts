import { addDays } from 'date-fns';

import { useDeviceState } from '../control-panel/deviceState';

export function getCurrentTime(): Date {
  return addDays(new Date(), useDeviceState.getState().clockOffsetDays);
}
