import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { FieldRow } from '@/components/ui/FieldRow';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/design/tokens';
import { formatComponentRating } from '@/lib/assets/components';
import { joinDetails } from '@/lib/format/text';
import { type ComponentDraft, toComponentDraft } from '@/lib/forms/componentSchema';
import type { ComponentSuggestion } from '@/types/api';

const COMMON_KINDS = ['LED lantern', 'Photocell', 'Driver', 'Lamp', 'Cut-out'];
const MAX_SUGGESTION_COUNT = 6;
const MIN_FIELD_WIDTH = 150;

interface ComponentFieldsProps {
  value: ComponentDraft;
  onChange: (draft: ComponentDraft) => void;
  /** The component_suggestions of the lookups. */
  suggestions: ComponentSuggestion[];
  errors?: Partial<Record<keyof ComponentDraft, { message?: string }>>;
  /** False where the date is implied, as in a work record. */
  hasInstallDate?: boolean;
}

/** The inputs of one component, with recently installed components as one-tap suggestions. */
export function ComponentFields({
  value,
  onChange,
  suggestions,
  errors,
  hasInstallDate = true,
}: ComponentFieldsProps) {
  const bindText = (name: keyof ComponentDraft) => ({
    value: value[name],
    error: errors?.[name]?.message,
    onChangeText: (text: string) => onChange({ ...value, [name]: text }),
  });

  return (
    <View style={styles.fields}>
      <View>
        <TextField label="Component type" isRequired {...bindText('kind')} />
        <SuggestionChips value={value} onChange={onChange} suggestions={suggestions} />
      </View>
      <FieldRow minFieldWidth={MIN_FIELD_WIDTH}>
        <TextField label="Make" autoCapitalize="words" autoCorrect={false} {...bindText('make')} />
        <TextField label="Wattage" suffix="W" inputMode="decimal" {...bindText('wattage_w')} />
      </FieldRow>
      <FieldRow minFieldWidth={MIN_FIELD_WIDTH}>
        <TextField label="Supplier" autoCapitalize="words" autoCorrect={false} {...bindText('supplier')} />
        <TextField label="Guarantee" suffix="months" inputMode="numeric" {...bindText('guarantee_months')} />
      </FieldRow>
      {hasInstallDate && (
        <DateField
          label="Installed on"
          hint="The guarantee runs from this date."
          value={value.installed_on}
          onChange={(date) => onChange({ ...value, installed_on: date })}
          onClear={() => onChange({ ...value, installed_on: '' })}
        />
      )}
    </View>
  );
}

function SuggestionChips({ value, onChange, suggestions }: ComponentFieldsProps) {
  const matchesTypedKind = (kind: string) => kind.toLowerCase().includes(value.kind.trim().toLowerCase());
  const matchingSuggestions = suggestions
    .filter(({ kind }) => matchesTypedKind(kind))
    .slice(0, MAX_SUGGESTION_COUNT);
  const otherKinds = COMMON_KINDS.filter(
    (kind) =>
      matchesTypedKind(kind) &&
      kind !== value.kind &&
      !matchingSuggestions.some((suggestion) => suggestion.kind === kind),
  );

  return (
    <ChipRow inset={0}>
      {matchingSuggestions.map((suggestion, index) => (
        <Chip
          key={index}
          label={joinDetails(suggestion.kind, formatComponentRating(suggestion))}
          onPress={() => onChange({ ...toComponentDraft(suggestion), installed_on: value.installed_on })}
        />
      ))}
      {otherKinds.map((kind) => (
        <Chip key={kind} label={kind} onPress={() => onChange({ ...value, kind })} />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md } });
