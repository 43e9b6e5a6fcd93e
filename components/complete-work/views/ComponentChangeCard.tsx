import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import type { ComponentProps } from 'react';

import { ComponentFields } from '@/components/asset-form/views/ComponentFields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useLookups } from '@/hooks/useLookups';
import { describeComponents } from '@/lib/work/componentSlots';
import type { ComponentChangeDraft } from '@/lib/work/workDraft';
import type { Component } from '@/types/api';

interface ComponentChangeCardProps {
  change: ComponentChangeDraft;
  removedComponents: Component[];
  assetCount: number;
  errors: ComponentProps<typeof ComponentFields>['errors'];
  onChange: (change: ComponentChangeDraft) => void;
  onUndo: () => void;
}

export function ComponentChangeCard({
  change,
  removedComponents,
  assetCount,
  errors,
  onChange,
  onUndo,
}: ComponentChangeCardProps) {
  const { component_suggestions } = useLookups();
  const heading = buildHeading(change, removedComponents.at(0));
  return (
    <Card>
      <ListRow
        {...heading}
        subtitle={
          removedComponents.length > 0 ? describeComponents(removedComponents, assetCount) : undefined
        }
        trailing={
          <Button label="Undo" aria-label={`Undo: ${heading.title}`} variant="ghost" onPress={onUndo} />
        }
      />
      {change.newComponent && (
        <ComponentFields
          value={change.newComponent}
          onChange={(newComponent) => onChange({ ...change, newComponent })}
          suggestions={component_suggestions}
          errors={errors}
          hasInstallDate={false}
        />
      )}
      {change.varyingFields.length > 0 && (
        <Text variant="caption" color="tertiary">
          Details that differ between the assets are blank. Leave them blank to replace like for like.
        </Text>
      )}
    </Card>
  );
}

function buildHeading(change: ComponentChangeDraft, removedComponent: Component | undefined): ListRowProps {
  if (!removedComponent) {
    return { title: 'Adding a component', icon: Plus, tone: 'success' };
  }
  return change.newComponent
    ? { title: `Replacing ${removedComponent.kind}`, icon: Repeat, tone: 'primary' }
    : { title: `Removing ${removedComponent.kind}`, icon: Trash, tone: 'danger' };
}
