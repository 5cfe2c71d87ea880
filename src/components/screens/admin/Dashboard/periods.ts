import type { Option } from 'src/components/common';
import type { PeriodName } from 'src/networking/dashboard';

export const PERIOD_LABELS: Record<PeriodName, string> = {
  last_7_days: '7 days',
  last_30_days: '30 days',
  last_90_days: '90 days',
  this_month: 'This month',
  last_month: 'Last month',
};

export const PERIOD_OPTIONS: Option<PeriodName>[] = Object.entries(
  PERIOD_LABELS,
).map(([value, label]) => ({ value: value as PeriodName, label }));
