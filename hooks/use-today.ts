import { useDependencies } from '@/contexts/dependencies-context';
import { formatLocalDate } from '@/domain/local-date';

import { useNow } from './use-now';

export function useToday(): string {
  return formatLocalDate(useDependencies().clock.toDate(useNow()));
}
