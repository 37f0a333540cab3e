import { getQuotaResetTime } from '@lapidex/domain';
import { format } from 'date-fns/format';
import { useCurrentTime } from '@/hooks/useCurrentTime';

/** Returns the local day on which the free scans reset, such as "February 1". */
export function useQuotaResetDate(): string {
  return format(getQuotaResetTime(useCurrentTime()), 'MMMM d');
}
