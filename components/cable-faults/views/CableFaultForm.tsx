import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { AssetRow } from '@/components/assets/views/AssetRow';
import { EmbeddedMap } from '@/components/map/views/EmbeddedMap';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ExpandableList } from '@/components/ui/ExpandableList';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDiscardPrompt } from '@/components/ui/useDiscardPrompt';
import { cableFaultStatusLabels } from '@/constants/labels';
import { useGoBack } from '@/hooks/useGoBack';
import { useLayout } from '@/hooks/useLayout';
import { useLookups } from '@/hooks/useLookups';
import { formatCount } from '@/lib/format/numbers';
import { createTextSchema, MAX_DESCRIPTION_LENGTH } from '@/lib/forms/textSchemas';
import { noteSchema } from '@/lib/tickets/ticketSchemas';
import type { AssetSummary, CableFault, CableFaultStatus, CreateCableFaultRequest } from '@/types/api';

import { cableFaultErrorMessages } from '../data/cableFaultQueries';
import { AffectedAssetsStep } from './AffectedAssetsStep';

interface CableFaultFormProps {
  /** The record to edit. Without it the form starts on the map. */
  cableFault?: CableFault;
  isSaving: boolean;
  error: unknown;
  /** Call onSaved before navigating away. */
  onSubmit: (values: CreateCableFaultRequest, onSaved: () => void) => void;
}

type Step = 'pickAssets' | 'details' | 'changeAssets';

const MAP_HEIGHT = 260;

const detailsSchema = z.object({
  section_note: noteSchema,
  authority_ref: createTextSchema(MAX_DESCRIPTION_LENGTH),
});

const openStatuses: CableFaultStatus[] = ['reported', 'located', 'repaired'];
const statusOptions = openStatuses.map((value) => ({ value, label: cableFaultStatusLabels[value] }));

export function CableFaultForm({ cableFault, isSaving, error, onSubmit }: CableFaultFormProps) {
  const { getAssetType } = useLookups();
  const { isTablet } = useLayout();
  const goBack = useGoBack();
  const [step, setStep] = useState<Step>(cableFault ? 'details' : 'pickAssets');
  const [pickedAssets, setPickedAssets] = useState<AssetSummary[]>();
  const [pickedStatus, setPickedStatus] = useState<CableFaultStatus>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: {
      section_note: cableFault?.section_note ?? '',
      authority_ref: cableFault?.authority_ref ?? '',
    },
  });
  const { discardPrompt, allowLeaving } = useDiscardPrompt(
    formState.isDirty || !!pickedAssets?.length || !!pickedStatus,
  );

  const assets = pickedAssets ?? cableFault?.assets ?? [];
  const pillars = assets.filter((asset) => getAssetType(asset.type_id)?.is_feeder_pillar);
  const addedPillars = pillars.filter(({ id }) => !cableFault?.asset_ids.includes(id));
  const hasEnoughAssets = assets.length >= 2 || pillars.length > 0;
  const submitForm = handleSubmit((details) =>
    onSubmit({ ...details, status: pickedStatus, asset_ids: assets.map(({ id }) => id) }, allowLeaving),
  );

  if (step !== 'details') {
    const openDetails = () => setStep('details');
    return (
      <AffectedAssetsStep
        assets={assets}
        canContinue={hasEnoughAssets}
        onChange={setPickedAssets}
        onContinue={openDetails}
        onBack={step === 'changeAssets' && hasEnoughAssets ? openDetails : goBack}
      >
        {discardPrompt}
      </AffectedAssetsStep>
    );
  }

  return (
    <Screen
      title={cableFault ? 'Edit cable fault' : 'New cable fault'}
      layout="columns"
      background="surface"
      hasBackButton
      footer={
        <>
          <ErrorBanner error={error} messages={cableFaultErrorMessages} />
          <Button
            label={cableFault ? 'Save changes' : 'Create cable fault'}
            isLoading={isSaving}
            onPress={submitForm}
          />
        </>
      }
    >
      <Columns
        first={
          <>
            <FormTextField
              control={control}
              name="section_note"
              label="Suspected section"
              placeholder="For example, between the pillar and the first column"
              multiline
            />
            <FormTextField
              control={control}
              name="authority_ref"
              label="Supply authority reference"
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <Field label="Status">
              <SegmentedControl
                label="Status"
                options={statusOptions}
                value={pickedStatus ?? cableFault?.status ?? 'reported'}
                onChange={setPickedStatus}
              />
            </Field>
          </>
        }
        second={
          <Section
            title={formatCount(assets.length, 'asset')}
            gap="sm"
            action={<Button label="Change on map" variant="ghost" onPress={() => setStep('changeAssets')} />}
          >
            {isTablet && <EmbeddedMap assets={assets} height={MAP_HEIGHT} />}
            {addedPillars.length > 0 && (
              <Banner
                message={`Every asset supplied by ${addedPillars.map(({ reference }) => reference).join(', ')} is added too.`}
              />
            )}
            <View>
              <ExpandableList
                items={assets}
                renderItem={(asset) => <AssetRow key={asset.id} asset={asset} />}
              />
            </View>
          </Section>
        }
      />
      {discardPrompt}
    </Screen>
  );
}
