import { hashKey, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { ReportResult, RunReportRequest } from '@/types/api';

import { useReportResult } from './useReportResult';

const DEFAULT_PAGE_SIZE = 50;

export interface Pagination {
  /** The number of rows on the earlier pages. */
  rowOffset: number;
  showPreviousPage?: () => void;
  showNextPage?: () => void;
}

/** One page of request at a time. Another request starts again at its first page. */
export function usePagedReport(request: RunReportRequest): {
  query: UseQueryResult<ReportResult>;
  pagination: Pagination;
} {
  const requestHash = hashKey([request]);
  const [position, setPosition] = useState({ requestHash, cursors: [] as string[] });
  if (position.requestHash !== requestHash) {
    setPosition({ requestHash, cursors: [] });
  }
  const { cursors } = position;
  const query = useReportResult({ ...request, cursor: cursors[cursors.length - 1] });
  const nextCursor = query.isPlaceholderData ? undefined : query.data?.next_cursor;

  return {
    query,
    pagination: {
      rowOffset: cursors.length * (request.limit ?? DEFAULT_PAGE_SIZE),
      showPreviousPage:
        cursors.length > 0 ? () => setPosition({ requestHash, cursors: cursors.slice(0, -1) }) : undefined,
      showNextPage: nextCursor
        ? () => setPosition({ requestHash, cursors: [...cursors, nextCursor] })
        : undefined,
    },
  };
}
