import { zodResolver } from '@hookform/resolvers/zod';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { PositionModal } from '@/components/asset-form/views/PositionModal';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FieldRow } from '@/components/ui/FieldRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { PickerField } from '@/components/ui/PickerField';
import { Screen } from '@/components/ui/Screen';
import { useDiscardPrompt } from '@/components/ui/useDiscardPrompt';
import { useGoBack } from '@/hooks/useGoBack';
import { useLookups } from '@/hooks/useLookups';
import { pickDifferences } from '@/lib/collections';
import { formatPosition } from '@/lib/format/text';
import { toFieldText } from '@/lib/forms/customValues';
import { createOrganisationSchema } from '@/lib/forms/settingsSchemas';
import type { OrganisationPatch } from '@/types/api';

import { useSettingsMutation } from '../data/useSettingsMutation';

export function OrganisationFormScreen() {
  const goBack = useGoBack();
  // The lookups follow other admins' changes, which must not count as edits.
  const [organisation] = useState({ energy_price_per_kwh: null, ...useLookups().organisation });
  const [isPickingCentre, setIsPickingCentre] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createOrganisationSchema(organisation.time_zone)),
    defaultValues: {
      ...organisation,
      annual_burning_hours: toFieldText(organisation.annual_burning_hours),
      energy_price_per_kwh: toFieldText(organisation.energy_price_per_kwh),
    },
  });
  const { value: centre, onChange: setCentre } = useController({ control, name: 'default_centre' }).field;
  const { discardPrompt, allowLeaving } = useDiscardPrompt(formState.isDirty);
  const saveMutation = useSettingsMutation({
    sendRequest: (api, values: OrganisationPatch) =>
      api.patch('/organisation', { body: pickDifferences(organisation, values) }),
    successMessage: 'Organisation saved',
    onSuccess: () => {
      allowLeaving();
      goBack();
    },
  });

  return (
    <Screen
      title="Edit organisation"
      hasBackButton
      layout="form"
      background="surface"
      footer={
        <>
          <ErrorBanner error={saveMutation.error} />
          <Button
            label="Save"
            isLoading={saveMutation.isPending}
            onPress={handleSubmit((values) => saveMutation.mutate(values))}
          />
        </>
      }
    >
      <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
      <FormTextField
        control={control}
        name="time_zone"
        label="Time zone"
        hint="Due times and reports use this, such as Europe/London."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="annual_burning_hours"
        label="Burning hours"
        hint="Dusk to dawn in the UK is about 4100."
        suffix="hours a year"
        inputMode="numeric"
      />
      <FieldRow minFieldWidth={150}>
        <FormTextField
          control={control}
          name="currency"
          label="Currency"
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={3}
        />
        <FormTextField
          control={control}
          name="energy_price_per_kwh"
          label="Energy price"
          hint="Optional. Adds costs to reports."
          suffix="per kWh"
          inputMode="decimal"
        />
      </FieldRow>
      <PickerField
        label="Where the map opens"
        valueText={formatPosition(centre)}
        placeholder="Pick on the map"
        icon={MapPin}
        onPress={() => setIsPickingCentre(true)}
      />
      {isPickingCentre && (
        <PositionModal
          title="Where the map opens"
          initialPosition={centre}
          onPick={setCentre}
          onClose={() => setIsPickingCentre(false)}
        />
      )}
      {discardPrompt}
    </Screen>
  );
}
