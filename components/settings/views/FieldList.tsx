import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { fieldKindLabels } from '@/constants/labels';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { joinDetails } from '@/lib/format/text';
import type { AssetType, FieldDefinition } from '@/types/api';

import { useSettingsMutation } from '../data/useSettingsMutation';
import { FieldDialog, fieldKindIcons } from './FieldDialog';

export function FieldList({ assetType }: { assetType: AssetType }) {
  const styles = useStyles();
  const { id, fields } = assetType;
  const [editor, setEditor] = useState<{ field?: FieldDefinition }>();
  const reorderMutation = useSettingsMutation({
    sendRequest: (api, field_ids: string[]) =>
      api.patch('/asset-types/{id}', { path: { id }, body: { field_ids } }),
  });

  function moveField(fromIndex: number, toIndex: number): void {
    const fieldIds = fields.map((field) => field.id);
    fieldIds.splice(toIndex, 0, ...fieldIds.splice(fromIndex, 1));
    reorderMutation.mutate(fieldIds);
  }

  return (
    <Section
      title="Custom fields"
      action={<Button label="Add field" icon={Plus} variant="ghost" onPress={() => setEditor({})} />}
    >
      <ErrorBanner error={reorderMutation.error} />
      {fields.length === 0 && (
        <Text color="secondary">
          Every asset has a reference, street and position. Add a field for anything else you record, such as
          height or owner.
        </Text>
      )}
      {fields.map((field, index) => (
        <View key={field.id} style={styles.row}>
          <View style={styles.summary}>
            <ListRow
              title={field.label}
              subtitle={joinDetails(
                fieldKindLabels[field.kind],
                field.required && 'Required',
                field.options.join(', '),
              )}
              icon={fieldKindIcons[field.kind]}
              tone={field.hidden ? 'neutral' : 'primary'}
              trailing={field.hidden && <Pill label="Hidden" />}
              hasDivider={false}
              onPress={() => setEditor({ field })}
            />
          </View>
          <IconButton
            icon={ArrowUp}
            label={`Move ${field.label} up`}
            color="tertiary"
            disabled={index === 0 || reorderMutation.isPending}
            onPress={() => moveField(index, index - 1)}
          />
          <IconButton
            icon={ArrowDown}
            label={`Move ${field.label} down`}
            color="tertiary"
            disabled={index === fields.length - 1 || reorderMutation.isPending}
            onPress={() => moveField(index, index + 1)}
          />
        </View>
      ))}
      {editor && (
        <FieldDialog assetType={assetType} field={editor.field} onClose={() => setEditor(undefined)} />
      )}
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderBottomColor: colors.border },
  summary: { flex: 1 },
}));
