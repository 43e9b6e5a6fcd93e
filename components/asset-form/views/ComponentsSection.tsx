import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getComponentIcon } from '@/components/assets/views/ComponentRow';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useDependencies } from '@/contexts/DependenciesContext';
import { describeComponent } from '@/lib/assets/components';
import { formatDate } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';
import type { FormComponent } from '@/lib/forms/assetForm';
import type { Asset, ComponentInput } from '@/types/api';

import type { AssetFormControl } from '../data/useAssetForm';
import { ComponentDialog } from './ComponentDialog';

export function ComponentsSection({
  control,
  storedAsset,
}: {
  control: AssetFormControl;
  storedAsset: Asset | undefined;
}) {
  const { createId } = useDependencies();
  const { value: components, onChange } = useController({ control, name: 'components' }).field;
  const [editor, setEditor] = useState<{ component?: FormComponent }>();
  const editedComponent = editor?.component;

  function saveComponent(input: ComponentInput, isReplacement: boolean): void {
    setEditor(undefined);
    if (!editedComponent) {
      onChange([...components, { ...input, id: createId() }]);
      return;
    }
    const { id, replacedId } = editedComponent;
    const savedComponent = {
      ...input,
      ...(isReplacement ? { id: createId(), replacedId: id } : { id, replacedId }),
    };
    onChange(components.map((component) => (component.id === id ? savedComponent : component)));
  }

  return (
    <Section
      title="Components"
      action={<Button label="Add component" icon={Plus} variant="ghost" onPress={() => setEditor({})} />}
    >
      {components.length === 0 && (
        <Text color="secondary">
          None recorded. Wattages feed the energy report, and install dates the guarantee check.
        </Text>
      )}
      {components.map((component) => {
        const { id, kind, make, supplier, installed_on } = component;
        return (
          <Row key={id}>
            <View style={styles.summary}>
              <ListRow
                icon={getComponentIcon(kind)}
                title={describeComponent(component)}
                subtitle={joinDetails(
                  make,
                  supplier,
                  installed_on && `Installed ${formatDate(installed_on)}`,
                )}
                onPress={() => setEditor({ component })}
              />
            </View>
            <IconButton
              icon={X}
              label={`Remove ${kind}`}
              color="tertiary"
              onPress={() => onChange(components.filter((other) => other.id !== id))}
            />
          </Row>
        );
      })}
      {editor && (
        <ComponentDialog
          component={editedComponent}
          canReplace={storedAsset?.components.some(({ id }) => id === editedComponent?.id) ?? false}
          onSave={saveComponent}
          onClose={() => setEditor(undefined)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1 } });
