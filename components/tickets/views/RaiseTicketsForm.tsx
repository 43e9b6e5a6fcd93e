import { zodResolver } from '@hookform/resolvers/zod';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import { useMemo, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { EmbeddedMap } from '@/components/map/views/EmbeddedMap';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { type Option, toOptions } from '@/components/ui/OptionDialog';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { useDiscardPrompt } from '@/components/ui/useDiscardPrompt';
import { priorityLabels } from '@/constants/labels';
import { useDeviceCreatedId } from '@/hooks/useDeviceCreatedId';
import { useLayout } from '@/hooks/useLayout';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import { joinDetails } from '@/lib/format/text';
import { raiseTicketsSchema } from '@/lib/tickets/ticketSchemas';
import type { AssetSummary, CreatedTickets, Priority, TicketGrouping } from '@/types/api';

import { raiseTicketsErrorMessages } from '../data/ticketMessages';
import { useAssigneeOptions } from '../data/useAssigneeOptions';
import { useCreateTickets } from '../data/useTicketMutations';
import { useTicketPreview } from '../data/useTicketPreview';
import { TicketPreviewSummary } from './TicketPreviewSummary';

const MAP_HEIGHT = 300;

const groupingOptions = toOptions<TicketGrouping>({
  per_asset: 'One per asset',
  grouped: 'One grouped ticket',
});

const priorityOptions: Option<Priority | null>[] = [
  { value: null, label: 'Auto' },
  ...toOptions(priorityLabels),
];

interface RaiseTicketsFormProps {
  assets: AssetSummary[];
  cableFaultId?: string;
  onCreated: (result: CreatedTickets) => void;
}

export function RaiseTicketsForm({ assets, cableFaultId, onCreated }: RaiseTicketsFormProps) {
  const { isTablet } = useLayout();
  const assigneeOptions = useAssigneeOptions();
  const createTickets = useCreateTickets();
  const { deviceCreatedId, renewIdAfterRefusal } = useDeviceCreatedId();

  const assetIds = useMemo(() => assets.map((asset) => asset.id), [assets]);
  const faultyAssets = useMemo(() => assets.filter((asset) => asset.status === 'faulty'), [assets]);
  const faultyCount = faultyAssets.length;
  const [hasScopeChoice] = useState(!cableFaultId && faultyCount > 0 && faultyCount < assets.length);

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(raiseTicketsSchema),
    defaultValues: {
      grouping: cableFaultId ? 'grouped' : 'per_asset',
      only_faulty: hasScopeChoice,
      assignee_id: null,
      priority: null,
      instructions: '',
    },
  });
  const { field: onlyFaulty } = useController({ control, name: 'only_faulty' });
  const { field: grouping } = useController({ control, name: 'grouping' });
  const { field: assigneeId } = useController({ control, name: 'assignee_id' });
  const { field: priority } = useController({ control, name: 'priority' });
  const { discardPrompt, allowLeaving } = useDiscardPrompt(!!formState.dirtyFields.instructions);

  const target = { asset_ids: assetIds, cable_fault_id: cableFaultId };
  const preview = useTicketPreview(
    {
      ...target,
      grouping: grouping.value,
      only_faulty: onlyFaulty.value,
      priority: priority.value ?? undefined,
    },
    createTickets.isIdle || createTickets.isError,
  );
  const ticketCount = preview.data?.ticket_count;

  const submitForm = handleSubmit((values) =>
    createTickets.mutate(
      { ...target, ...values, device_created_id: deviceCreatedId },
      {
        onSuccess: (result) => {
          allowLeaving();
          onCreated(result);
        },
        onError: renewIdAfterRefusal,
      },
    ),
  );

  return (
    <Screen
      title={assets.length === 1 ? 'Raise ticket' : 'Raise tickets'}
      subtitle={describeAssets(assets, cableFaultId)}
      layout="columns"
      background="surface"
      hasBackButton
      footer={
        <>
          <ErrorBanner error={createTickets.error} messages={raiseTicketsErrorMessages} />
          <Button
            label={ticketCount ? `Raise ${formatCount(ticketCount, 'ticket')}` : 'Raise'}
            icon={ClipboardPlus}
            disabled={!ticketCount || preview.isPlaceholderData}
            isLoading={createTickets.isPending || createTickets.isSuccess}
            onPress={submitForm}
          />
        </>
      }
    >
      <Columns
        first={
          <>
            {hasScopeChoice && (
              <Field label="Assets">
                <SegmentedControl
                  label="Assets"
                  options={[
                    { value: true, label: `Only faulty (${formatNumber(faultyCount)})` },
                    { value: false, label: `All (${formatNumber(assets.length)})` },
                  ]}
                  value={onlyFaulty.value}
                  onChange={onlyFaulty.onChange}
                />
              </Field>
            )}
            {assets.length > 1 && (
              <Field label="Tickets">
                <SegmentedControl
                  label="Tickets"
                  options={groupingOptions}
                  value={grouping.value}
                  onChange={grouping.onChange}
                />
              </Field>
            )}
            <Field
              label="Priority"
              hint={
                cableFaultId
                  ? 'Auto takes the priority of the Cable fault code.'
                  : 'Auto takes the priority of the most urgent fault, or P3 with no fault.'
              }
            >
              <SegmentedControl
                label="Priority"
                options={priorityOptions}
                value={priority.value}
                onChange={priority.onChange}
              />
            </Field>
            <SelectField<string | null>
              label="Assign to"
              options={[{ value: null, label: 'Nobody yet' }, ...assigneeOptions]}
              value={assigneeId.value}
              onChange={assigneeId.onChange}
            />
            <FormTextField
              control={control}
              name="instructions"
              label="Instructions"
              placeholder="Anything the crew should know"
              multiline
            />
          </>
        }
        second={
          <>
            {isTablet && (
              <EmbeddedMap assets={onlyFaulty.value ? faultyAssets : assets} height={MAP_HEIGHT} />
            )}
            <QueryContent query={preview} errorMessages={raiseTicketsErrorMessages}>
              {(data) => <TicketPreviewSummary preview={data} />}
            </QueryContent>
          </>
        }
      />
      {discardPrompt}
    </Screen>
  );
}

function describeAssets(assets: AssetSummary[], cableFaultId: string | undefined): string {
  return assets.length === 1
    ? joinDetails(assets[0].reference, assets[0].street)
    : joinDetails(cableFaultId && 'Cable fault', formatCount(assets.length, 'asset'));
}
