import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

/** Such as "18:00", or on another day "Sat 9 Jan, 18:00". */
export const formatTimeOfDay = (moment: number, now: number): string =>
  format(moment, isSameDay(moment, now) ? 'HH:mm' : 'EEE d MMM, HH:mm');
