import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/contexts/SessionContext';
import type { User } from '@/types/api';

export function useUsers(): UseQueryResult<User[]> {
  const api = useApi();
  return useQuery({ queryKey: ['lookups', 'users'], queryFn: async () => (await api.get('/users')).items });
}
