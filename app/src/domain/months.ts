import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { Money } from './money';

/** A month in the device's time zone: from `start`, up to but not including `end`. */
export interface Month {
  start: string;
  end: string;
}

export interface MonthSummary extends Month {
  count: number;
  totals: Money[];
}

export function monthOf(time: string): Month {
  const start = startOfMonth(time);
  return { start: start.toISOString(), end: startOfMonth(addMonths(start, 1)).toISOString() };
}
