import { Controller, useController } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import { Section } from '@/components/ui/Section';
import { useLookups } from '@/hooks/useLookups';
import { listVisibleFields } from '@/lib/forms/customValues';
import type { Asset, AssetType, Position } from '@/types/api';

import type { AssetFormControl } from '../data/useAssetForm';
import { CircuitField } from './CircuitField';
import { CustomFieldInput } from './CustomFieldInput';
import { StreetField } from './StreetField';

interface DetailsSectionProps {
  control: AssetFormControl;
  assetType: AssetType | undefined;
  storedAsset: Asset | undefined;
  position: Position | undefined;
}

export function DetailsSection({ control, assetType, storedAsset, position }: DetailsSectionProps) {
  const hasPillarType = useLookups().asset_types.some(({ is_feeder_pillar }) => is_feeder_pillar);
  const { value: circuit, onChange: setCircuit } = useController({ control, name: 'circuit' }).field;

  return (
    <Section title="Details" gap="md">
      <FormTextField
        control={control}
        name="reference"
        label="Reference"
        isRequired
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <StreetField control={control} name="street" position={position} />
      <FormTextField
        control={control}
        name="location_description"
        label="Location"
        placeholder="For example, outside 41"
      />
      {hasPillarType && (
        <CircuitField
          label="Circuit"
          value={circuit}
          onChange={setCircuit}
          origin={position}
          excludedId={storedAsset?.id}
        />
      )}
      {listVisibleFields(assetType).map((field) => {
        const isMissing =
          field.required && storedAsset !== undefined && storedAsset.custom[field.key] === undefined;
        return (
          <Controller
            key={field.id}
            control={control}
            name={`custom.${field.key}`}
            render={({ field: { value = '', onChange, onBlur }, fieldState }) => (
              <CustomFieldInput
                field={field}
                value={value}
                onChange={onChange}
                onBlur={onBlur}
                error={fieldState.error?.message}
                hint={isMissing && value === '' ? 'Missing. Fill this in before you save.' : undefined}
              />
            )}
          />
        );
      })}
    </Section>
  );
}
