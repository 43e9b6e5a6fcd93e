import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { CustomFieldInput } from '@/components/asset-form/views/CustomFieldInput';
import { FieldRow } from '@/components/ui/FieldRow';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useLookups } from '@/hooks/useLookups';
import { toFieldText } from '@/lib/forms/customValues';
import { listEditableFields } from '@/lib/work/workSchema';
import type { FieldDefinition } from '@/types/api';

import type { EntrySectionProps } from './entrySectionProps';

export function CustomFieldSection({ entry, errors, onChange, assets }: EntrySectionProps) {
  const fields = listEditableFields(assets, useLookups().asset_types);
  const [isExpanded, setIsExpanded] = useState(Object.keys(entry.custom).length > 0);

  if (fields.length === 0) {
    return null;
  }
  if (!isExpanded) {
    const labels = fields.map((field) => field.label).join(', ');
    return (
      <ListRow
        icon={Pencil}
        title="Update asset details"
        subtitle={labels}
        hasChevron
        onPress={() => setIsExpanded(true)}
      />
    );
  }

  const renderField = (field: FieldDefinition) => {
    const [storedText, ...otherTexts] = new Set(assets.map((asset) => toFieldText(asset.custom[field.key])));
    const isVarying = otherTexts.length > 0;

    function handleChange(text: string): void {
      const custom = { ...entry.custom, [field.key]: text };
      if (isVarying && text === '') {
        delete custom[field.key];
      }
      onChange({ custom });
    }

    return (
      <CustomFieldInput
        key={field.id}
        field={field}
        value={entry.custom[field.key] ?? (isVarying ? '' : storedText)}
        hint={isVarying ? 'Leave this empty to keep the value of each asset.' : undefined}
        error={errors?.custom?.[field.key]?.message}
        onChange={handleChange}
      />
    );
  };

  return (
    <Section title="Asset details" gap="md">
      <FieldRow>{fields.map(renderField)}</FieldRow>
    </Section>
  );
}
