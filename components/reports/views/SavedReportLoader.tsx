import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import type { SavedReport } from '@/types/api';

import { useSavedReports } from '../data/useSavedReports';

interface SavedReportLoaderProps {
  id: string;
  children: (report: SavedReport) => ReactNode;
}

export function SavedReportLoader({ id, children }: SavedReportLoaderProps) {
  const query = useSavedReports();
  const report = query.data?.find((savedReport) => savedReport.id === id);
  if (report) {
    return children(report);
  }
  return (
    <Screen title="Report" hasBackButton>
      <QueryContent query={query}>
        {() => <EmptyState icon={SearchX} title="Report not found" message="It may have been deleted." />}
      </QueryContent>
    </Screen>
  );
}
