import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useDateFormat } from '@/hooks/useDateFormat';
import {
  type ComponentSlot,
  createAddition,
  createRemoval,
  describeComponents,
  listUnchangedSlots,
  replaceSlot,
} from '@/lib/work/componentSlots';
import type { ComponentChangeDraft } from '@/lib/work/workDraft';
import { MAX_WORK_ITEM_COUNT } from '@/lib/work/workSchema';
import { isUnderGuarantee } from '@/lib/writes/components';

import { ComponentChangeCard } from './ComponentChangeCard';
import type { EntrySectionProps } from './entrySectionProps';

interface ComponentSectionProps extends EntrySectionProps {
  slots: ComponentSlot[];
  assetIds: ReadonlySet<string>;
}

export function ComponentSection({
  entry,
  errors,
  onChange,
  assets,
  slots,
  assetIds,
}: ComponentSectionProps) {
  const { today } = useDateFormat();
  const changes = entry.componentChanges;
  const setChanges = (componentChanges: ComponentChangeDraft[]) => onChange({ componentChanges });

  const removedComponents = changes.map((change) => {
    const removedIds = new Set(change.removedComponentIds);
    return assets.flatMap((asset) => asset.components.filter((component) => removedIds.has(component.id)));
  });

  const renderSlot = (slot: ComponentSlot) => {
    const { id, kind } = slot[0];
    const components = slot.filter((component) => assetIds.has(component.asset_id));
    return (
      <ListRow
        key={id}
        title={kind}
        subtitle={describeComponents(components, assets.length)}
        trailing={
          <Row gap="xs">
            <Button
              label="Replace"
              aria-label={`Replace ${kind}`}
              variant="secondary"
              onPress={() => onChange(replaceSlot(entry, slot, assetIds))}
            />
            <IconButton
              icon={Trash}
              label={`Remove ${kind}`}
              color="secondary"
              onPress={() => setChanges([...changes, createRemoval(slot)])}
            />
          </Row>
        }
      />
    );
  };

  const renderChange = (change: ComponentChangeDraft, index: number) => {
    const isApplicable = change.removedComponentIds.length === 0 || removedComponents[index].length > 0;
    const changeErrors = errors?.componentChanges?.[index]?.newComponent;
    return (
      (isApplicable || changeErrors) && (
        <ComponentChangeCard
          key={index}
          change={change}
          removedComponents={removedComponents[index]}
          assetCount={assets.length}
          errors={changeErrors}
          onChange={(changed) => setChanges(changes.map((other) => (other === change ? changed : other)))}
          onUndo={() => setChanges(changes.filter((other) => other !== change))}
        />
      )
    );
  };

  return (
    <Section title="Components" gap="sm">
      {assets.some((asset) => !asset.hasDetails) && (
        <Banner
          tone="warning"
          message="The fitted components are not saved on this device. Replacing one needs a connection."
        />
      )}
      {changes.map(renderChange)}
      {removedComponents.flat().some((component) => isUnderGuarantee(component, today)) && (
        <Banner icon={ShieldCheck} message="The old part is under guarantee. Keep it for the supplier." />
      )}
      {listUnchangedSlots(slots, assetIds, entry).map(renderSlot)}
      {changes.length < MAX_WORK_ITEM_COUNT && (
        <Row>
          <Chip
            label="Add component"
            icon={Plus}
            onPress={() => setChanges([...changes, createAddition()])}
          />
        </Row>
      )}
    </Section>
  );
}
