import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/format/numbers';
import type { ReportResult } from '@/types/api';

import type { Pagination } from '../data/usePagedReport';

interface PaginationBarProps {
  result: ReportResult;
  pagination: Pagination;
  onPageChange?: () => void;
}

export function PaginationBar({ result, pagination, onPageChange }: PaginationBarProps) {
  const { rowOffset, showPreviousPage, showNextPage } = pagination;
  if (result.rows.length === result.row_count) {
    return null;
  }

  function changePage(showPage: (() => void) | undefined): void {
    showPage?.();
    onPageChange?.();
  }

  const lastRowNumber = Math.min(rowOffset + result.rows.length, result.row_count);
  return (
    <Row style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        label="Previous page"
        disabled={!showPreviousPage}
        onPress={() => changePage(showPreviousPage)}
      />
      <Text variant="captionStrong" color="secondary" aria-live="polite">
        {`${formatNumber(rowOffset + 1)}–${formatNumber(lastRowNumber)} of ${formatNumber(result.row_count)}`}
      </Text>
      <IconButton
        icon={ChevronRight}
        label="Next page"
        disabled={!showNextPage}
        onPress={() => changePage(showNextPage)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { justifyContent: 'center' } });
