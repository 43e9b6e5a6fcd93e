import Check from 'lucide-react-native/icons/check';
import { useMemo, useRef, useState } from 'react';
import { type FieldErrors, useController } from 'react-hook-form';
import { type ScrollView, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDiscardPrompt } from '@/components/ui/useDiscardPrompt';
import { useGoBack } from '@/hooks/useGoBack';
import { formatCount } from '@/lib/format/numbers';
import { formatTicketNumber, joinDetails } from '@/lib/format/text';
import { isTicketOpen } from '@/lib/tickets/ticketRules';
import { listComponentSlots } from '@/lib/work/componentSlots';
import {
  getEntry,
  getEntryKey,
  listOmittedEntryKeys,
  patchEntry,
  SHARED_ENTRY_KEY,
  type WorkDraft,
} from '@/lib/work/workDraft';
import type { Ticket } from '@/types/api';

import { useAddPhotos } from '../data/useAddPhotos';
import { useSubmitWork } from '../data/useSubmitWork';
import type { FormAsset } from '../data/useWorkAssets';
import { useWorkDraftStorage } from '../data/useWorkDraftStorage';
import { useWorkForm } from '../data/useWorkForm';
import { AssetChecklist } from './AssetChecklist';
import { AssetStepper } from './AssetStepper';
import { DiscardDraftButton } from './DiscardDraftButton';
import { OmittedEntriesDialog } from './OmittedEntriesDialog';
import { WorkEntryFields } from './WorkEntryFields';

interface CompleteWorkFormProps {
  ticket: Ticket;
  assets: FormAsset[];
  initialDraft: WorkDraft;
  hasStoredDraft: boolean;
}

export function CompleteWorkForm({ ticket, assets, initialDraft, hasStoredDraft }: CompleteWorkFormProps) {
  const goBack = useGoBack();
  const scrollRef = useRef<ScrollView>(null);
  const checklistHeightRef = useRef(0);
  const storage = useWorkDraftStorage(ticket.id);
  const submitWork = useSubmitWork(ticket.id, assets, storage);
  const { form, hasSaveFailed } = useWorkForm(initialDraft, assets, storage);
  const { addPhotos, isAddingPhotos } = useAddPhotos(form, storage);
  const { discardPrompt, allowLeaving } = useDiscardPrompt(hasSaveFailed);

  const { control, formState } = form;
  const { field: assetIds, fieldState: assetIdsState } = useController({ control, name: 'assetIds' });
  const { field: isSameForAll } = useController({ control, name: 'isSameForAll' });
  const { field: entries } = useController({ control, name: 'entries' });
  const [requestedAssetId, setRequestedAssetId] = useState<string>();
  const [omittedAssets, setOmittedAssets] = useState<FormAsset[]>([]);

  const slots = useMemo(() => listComponentSlots(assets), [assets]);
  const includedIds = new Set(assetIds.value);
  const includedAssets = assets.filter((asset) => includedIds.has(asset.id));
  const currentAsset = includedAssets.find((asset) => asset.id === requestedAssetId) ?? includedAssets.at(0);
  const editedKey = isSameForAll.value || !currentAsset ? SHARED_ENTRY_KEY : currentAsset.id;
  const isBusy = formState.isSubmitting || formState.isSubmitSuccessful;

  function leaveForm(): void {
    allowLeaving();
    goBack();
  }

  async function submitDraft(draft: WorkDraft): Promise<void> {
    if (await submitWork(draft)) {
      leaveForm();
    }
  }

  async function handleValidDraft(draft: WorkDraft): Promise<void> {
    const omittedIds = new Set(listOmittedEntryKeys(draft));
    const assetsWithLostEntry = assets.filter((asset) => omittedIds.has(asset.id));
    setOmittedAssets(assetsWithLostEntry);
    if (assetsWithLostEntry.length === 0) {
      await submitDraft(draft);
    }
  }

  function showFirstError(errors: FieldErrors<WorkDraft>): void {
    const draft = form.getValues();
    const invalidAssetId = includedAssets.find((asset) => errors.entries?.[getEntryKey(draft, asset.id)])?.id;
    setRequestedAssetId(invalidAssetId);
    scrollRef.current?.scrollTo({ y: errors.assetIds ? 0 : checklistHeightRef.current });
  }

  const entryFields = currentAsset && (
    <WorkEntryFields
      key={editedKey}
      entry={getEntry(entries.value, editedKey)}
      errors={formState.errors.entries?.[editedKey in entries.value ? editedKey : SHARED_ENTRY_KEY]}
      onChange={(patch) => entries.onChange(patchEntry(form.getValues('entries'), editedKey, patch))}
      assets={isSameForAll.value ? includedAssets : [currentAsset]}
      slots={slots}
      isAddingPhotos={isAddingPhotos}
      onAddPhotos={(source) => addPhotos(editedKey, source)}
    />
  );

  return (
    <Screen
      title="Complete work"
      subtitle={joinDetails(
        formatTicketNumber(ticket.number),
        assets.length === 1 ? assets[0].reference : assets[0].street,
        hasStoredDraft && !hasSaveFailed && 'Draft saved',
      )}
      layout="columns"
      background="surface"
      hasBackButton
      scrollRef={scrollRef}
      actions={
        hasStoredDraft && (
          <DiscardDraftButton
            onDiscard={() => storage.deleteDraft(form.getValues('savedFileNames')).then(leaveForm)}
          />
        )
      }
      footer={
        <>
          {formState.errors.entries && <Banner tone="danger" message="Check the details marked in red." />}
          {hasSaveFailed && (
            <Banner
              tone="warning"
              message="The draft could not be saved. Free some storage on this device."
            />
          )}
          <Button
            label={
              assets.length === 1
                ? 'Submit work'
                : `Submit work for ${formatCount(includedAssets.length, 'asset')}`
            }
            icon={Check}
            isLoading={formState.isSubmitting}
            disabled={isAddingPhotos}
            onPress={() => form.handleSubmit(handleValidDraft, showFirstError)()}
          />
        </>
      }
    >
      {!isTicketOpen(ticket) && !isBusy && (
        <Banner
          tone="warning"
          message="This ticket has been closed. You can still submit your work, and a supervisor will review it."
        />
      )}
      {!!ticket.instructions && <Banner title="Instructions" message={ticket.instructions} />}
      {assets.length > 1 && (
        <View onLayout={({ nativeEvent }) => (checklistHeightRef.current = nativeEvent.layout.height)}>
          <AssetChecklist
            assets={assets}
            checkedIds={includedIds}
            onChange={assetIds.onChange}
            error={assetIdsState.error?.message}
          />
        </View>
      )}
      {currentAsset && includedAssets.length > 1 && (
        <Columns
          first={
            <SwitchRow
              label="Same for all"
              hint="Turn this off to record different work for each asset."
              value={isSameForAll.value}
              onChange={isSameForAll.onChange}
            />
          }
          second={
            !isSameForAll.value && (
              <AssetStepper
                assets={includedAssets}
                currentAsset={currentAsset}
                onChange={setRequestedAssetId}
              />
            )
          }
        />
      )}
      {entryFields}
      {omittedAssets.length > 0 && (
        <OmittedEntriesDialog
          assets={omittedAssets}
          onConfirm={() => form.handleSubmit(submitDraft)()}
          onClose={() => setOmittedAssets([])}
        />
      )}
      {discardPrompt}
    </Screen>
  );
}
