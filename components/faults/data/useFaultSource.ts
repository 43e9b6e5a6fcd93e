import { useSession } from '@/contexts/SessionContext';
import { useStoredChoice } from '@/hooks/useStoredChoice';
import type { FaultSource } from '@/types/api';

const faultSources: FaultSource[] = ['staff', 'public', 'inspection'];

/** The source of the user's reports, remembered on the device. A clerk's is always the public and has no setter. */
export function useFaultSource(): { source: FaultSource; setSource?: (source: FaultSource) => void } {
  const { user } = useSession();
  const [source, setSource] = useStoredChoice(`fault-source:${user.id}`, faultSources);
  return user.role === 'clerk' ? { source: 'public' } : { source, setSource };
}
