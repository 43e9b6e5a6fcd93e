import Shapes from 'lucide-react-native/icons/shapes';
import { useController } from 'react-hook-form';

import { toAssetTypeOptions } from '@/components/asset-form/views/assetTypeOptions';
import { StreetField } from '@/components/asset-form/views/StreetField';
import { Field } from '@/components/ui/Field';
import { FieldRow } from '@/components/ui/FieldRow';
import type { Option } from '@/components/ui/OptionDialog';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { assetStatusLabels } from '@/constants/labels';
import { useLookups } from '@/hooks/useLookups';
import { includeFormerOptions } from '@/lib/bulk/bulkFields';
import { type BulkFormValues, emptyFieldInput } from '@/lib/bulk/bulkForm';

import type { BulkForm } from '../data/useBulkForm';
import { BulkValueInput, toFieldOptions } from './BulkValueInput';

const statusOptions: Option<BulkFormValues['status']>[] = [
  { value: '', label: 'Any' },
  ...(['ok', 'faulty', 'in_work'] as const).map((value) => ({ value, label: assetStatusLabels[value] })),
];

export function BulkFilterSection({ form: { control, setValue }, fields }: BulkForm) {
  const { asset_types } = useLookups();
  const typeId = useController({ control, name: 'typeId' }).field;
  const status = useController({ control, name: 'status' }).field;
  const filterFieldKey = useController({ control, name: 'filterFieldKey' }).field;
  const filterField = fields.find(({ key }) => key === filterFieldKey.value);

  return (
    <Section title="Which assets" gap="md">
      <SelectField
        label="Asset type"
        options={[{ value: '', label: 'All types', icon: Shapes }, ...toAssetTypeOptions(asset_types)]}
        value={typeId.value}
        onChange={typeId.onChange}
      />
      <StreetField control={control} name="street" placeholder="Any street" />
      <Field label="Status">
        <SegmentedControl
          label="Status"
          options={statusOptions}
          value={status.value}
          onChange={status.onChange}
        />
      </Field>
      <FieldRow>
        <SelectField
          label="Only where"
          placeholder="Any field value"
          options={toFieldOptions(fields)}
          value={filterFieldKey.value}
          onChange={(key) => {
            setValue('filterValue', emptyFieldInput);
            filterFieldKey.onChange(key);
          }}
          onClear={() => filterFieldKey.onChange('')}
        />
        {filterField && (
          <BulkValueInput
            control={control}
            name="filterValue"
            field={includeFormerOptions(filterField)}
            label="Currently is"
            hint="Leave empty to find assets with no value."
          />
        )}
      </FieldRow>
    </Section>
  );
}
