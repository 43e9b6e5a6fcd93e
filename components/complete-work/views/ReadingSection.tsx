import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';

import { CustomFieldInput } from '@/components/asset-form/views/CustomFieldInput';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FieldRow } from '@/components/ui/FieldRow';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import type { FieldRule } from '@/lib/forms/customValues';
import type { ReadingDraft } from '@/lib/work/workDraft';
import { MAX_WORK_ITEM_COUNT } from '@/lib/work/workSchema';

import type { EntrySectionProps } from './entrySectionProps';

const commonReadings = [
  { name: 'Supply voltage', unit: 'V' },
  { name: 'Earth loop impedance', unit: 'Ω' },
  { name: 'Insulation resistance', unit: 'MΩ' },
  { name: 'Light level', unit: 'lux' },
];

const valueField: FieldRule = { label: 'Value', kind: 'number', options: [], required: false };

export function ReadingSection({ entry: { readings }, errors, onChange }: EntrySectionProps) {
  const addReading = (name: string, unit: string) =>
    onChange({ readings: [...readings, { name, value: '', unit }] });

  const renderReading = (reading: ReadingDraft, index: number) => {
    const readingErrors = errors?.readings?.[index];
    const patchReading = (patch: Partial<ReadingDraft>) =>
      onChange({ readings: readings.map((other) => (other === reading ? { ...reading, ...patch } : other)) });
    const removeReading = () => onChange({ readings: readings.filter((other) => other !== reading) });
    return (
      <Card key={index}>
        <TextField
          label="Measurement"
          value={reading.name}
          error={readingErrors?.name?.message}
          onChangeText={(name) => patchReading({ name })}
          suffix={
            <IconButton icon={Trash} label="Remove reading" color="secondary" onPress={removeReading} />
          }
        />
        <FieldRow minFieldWidth={120}>
          <CustomFieldInput
            field={valueField}
            value={reading.value}
            error={readingErrors?.value?.message}
            onChange={(value) => patchReading({ value })}
          />
          <TextField
            label="Unit"
            autoCapitalize="none"
            autoCorrect={false}
            value={reading.unit}
            error={readingErrors?.unit?.message}
            onChangeText={(unit) => patchReading({ unit })}
          />
        </FieldRow>
      </Card>
    );
  };

  return (
    <Section title="Readings" gap="sm">
      {readings.map(renderReading)}
      {readings.length < MAX_WORK_ITEM_COUNT && (
        <ChipRow>
          {commonReadings.map(({ name, unit }) => (
            <Chip key={name} label={name} icon={Plus} onPress={() => addReading(name, unit)} />
          ))}
          <Chip label="Another reading" icon={Plus} onPress={() => addReading('', '')} />
        </ChipRow>
      )}
    </Section>
  );
}
