import Hash from 'lucide-react-native/icons/hash';
import MapPin from 'lucide-react-native/icons/map-pin';

import { FieldRow } from '@/components/ui/FieldRow';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { TextField } from '@/components/ui/TextField';
import { findColumnName, listPositionColumns } from '@/lib/import/columnMapping';

import type { ImportDraft } from '../data/importRequests';

const MAX_PREFIX_LENGTH = 20;

interface MappingSummaryProps {
  draft: ImportDraft;
  onPrefixChange: (prefix: string) => void;
}

/** Says where the two things that every asset needs come from. */
export function MappingSummary({ draft: { mapping, referencePrefix }, onPrefixChange }: MappingSummaryProps) {
  const referenceColumn = findColumnName(mapping, 'reference');
  const positionColumns = listPositionColumns(mapping);
  const hasPosition = positionColumns.length > 0;
  const prefix = referencePrefix.trim();
  const generatedText = prefix
    ? `Generated, such as ${prefix}00001`
    : 'Choose its column below, or enter a prefix';

  return (
    <>
      <FieldRow minFieldWidth={300}>
        <ListCard>
          <ListRow
            icon={Hash}
            tone={referenceColumn || prefix ? 'success' : 'warning'}
            title="Reference"
            subtitle={referenceColumn ? `From ${referenceColumn}` : generatedText}
            hasDivider={false}
          />
        </ListCard>
        <ListCard>
          <ListRow
            icon={MapPin}
            tone={hasPosition ? 'success' : 'warning'}
            title="Position"
            subtitle={
              hasPosition
                ? `From ${positionColumns.join(' and ')}`
                : 'Choose its columns below to add new assets'
            }
            hasDivider={false}
          />
        </ListCard>
      </FieldRow>
      {!referenceColumn && (
        <TextField
          label="Prefix for generated references"
          hint="Rows are then matched to existing assets by type and position."
          placeholder="COL-"
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_PREFIX_LENGTH}
          value={referencePrefix}
          onChangeText={onPrefixChange}
        />
      )}
    </>
  );
}
