import { Banner } from '@/components/ui/Banner';
import { Field } from '@/components/ui/Field';
import { toOptions } from '@/components/ui/OptionDialog';
import { QueryContent } from '@/components/ui/QueryContent';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { useLookups } from '@/hooks/useLookups';
import { subjectLabels } from '@/lib/reports/definition';
import type { ReportField, ReportLayout } from '@/types/api';

import type { ReportBuilder } from '../../data/useReportBuilder';
import { ChipField } from './ChipField';
import { ColumnsField } from './ColumnsField';
import { listFieldOptions } from './fieldOptions';
import { FiltersField } from './FiltersField';

export function DefinitionFields({ builder }: { builder: ReportBuilder }) {
  const { asset_types } = useLookups();
  const { definition, updateDefinition } = builder;
  return (
    <>
      <ChipField
        label="Report on"
        options={toOptions(subjectLabels)}
        values={[definition.subject]}
        onPress={builder.selectSubject}
      />
      <SelectField
        label="Asset type"
        placeholder="All types"
        options={asset_types.map(({ id, name }) => ({ value: id, label: name }))}
        value={definition.type_id}
        onChange={(type_id) => updateDefinition({ type_id })}
        onClear={() => updateDefinition({ type_id: undefined })}
      />
      {builder.hasOmittedFields && (
        <Banner
          tone="warning"
          message="Fields that this asset type does not have are left out of the report."
        />
      )}
      <QueryContent query={builder.fieldsQuery}>
        {({ items, default_columns }) => (
          <>
            <FiltersField
              fields={items}
              filters={definition.filters ?? []}
              onChange={(filters) => updateDefinition({ filters })}
            />
            <GroupingFields builder={builder} fields={items} />
            <ColumnsField
              fields={items}
              keys={definition.columns?.length ? definition.columns : default_columns}
              isGrouped={definition.group_by !== undefined && definition.layout !== 'records'}
              onChange={(columns) => updateDefinition({ columns })}
            />
          </>
        )}
      </QueryContent>
    </>
  );
}

function GroupingFields({ builder, fields }: { builder: ReportBuilder; fields: ReportField[] }) {
  const { definition, updateDefinition } = builder;
  const { group_by, subgroup_by, layout = 'groups' } = definition;
  const options = listFieldOptions(fields);
  return (
    <>
      <SelectField
        label="Group by"
        placeholder="No grouping"
        options={options.filter((option) => option.value !== subgroup_by)}
        value={group_by}
        onChange={(key) => updateDefinition({ group_by: key })}
        onClear={() => updateDefinition({ group_by: subgroup_by, subgroup_by: undefined })}
      />
      {group_by && (
        <>
          <SelectField
            label="Then by"
            placeholder="Nothing else"
            options={options.filter((option) => option.value !== group_by)}
            value={subgroup_by}
            onChange={(key) => updateDefinition({ subgroup_by: key })}
            onClear={() => updateDefinition({ subgroup_by: undefined })}
          />
          <Field label="Table">
            <SegmentedControl
              label="Table"
              options={toOptions<ReportLayout>({ groups: 'Summary', records: 'Full list' })}
              value={layout}
              onChange={(selectedLayout) => updateDefinition({ layout: selectedLayout })}
            />
          </Field>
        </>
      )}
    </>
  );
}
