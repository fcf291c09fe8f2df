import type { UseQueryResult } from '@tanstack/react-query';

import { loadStats, type Stats, sumWeekMinutes } from '@/services/stats/stats-service';

import { useLocalQuery } from '../use-local-query';
import { useToday } from '../use-today';

export function useStats(): UseQueryResult<Stats> {
  return useLocalQuery(['stats', useToday()], loadStats, { keepsPreviousData: true });
}

export function useWeekMinutes(): number | undefined {
  return useLocalQuery(['weekMinutes', useToday()], sumWeekMinutes).data;
}
