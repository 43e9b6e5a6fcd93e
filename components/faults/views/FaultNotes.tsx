import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextPromptDialog } from '@/components/ui/TextPromptDialog';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLookups } from '@/hooks/useLookups';
import { useEnqueueWrite, useQueuedIds } from '@/hooks/useWriteQueue';
import { joinDetails } from '@/lib/format/text';
import { noteSchema } from '@/lib/tickets/ticketSchemas';
import type { Fault } from '@/types/api';

export function FaultNotes({ fault, startsWithPrompt }: { fault: Fault; startsWithPrompt: boolean }) {
  const { getUserName } = useLookups();
  const { formatDateTime } = useDateFormat();
  const enqueueWrite = useEnqueueWrite();
  const queuedIds = useQueuedIds();
  const [isPromptOpen, setIsPromptOpen] = useState(startsWithPrompt);

  return (
    <Section title="Notes" gap="md">
      {fault.notes.map((note) => (
        <View key={note.id}>
          <Text selectable>{note.text}</Text>
          <Text variant="caption" color="tertiary">
            {joinDetails(
              getUserName(note.created_by),
              formatDateTime(note.created_at),
              queuedIds.has(note.id) && 'Queued',
            )}
          </Text>
        </View>
      ))}
      <Row>
        <Button
          label="Add note"
          variant="secondary"
          icon={MessageSquarePlus}
          onPress={() => setIsPromptOpen(true)}
        />
      </Row>
      {isPromptOpen && (
        <TextPromptDialog
          title="Add a note"
          subtitle="The crew sees it on their ticket."
          field={{ label: 'Note', placeholder: 'For example, dark since Monday', multiline: true }}
          schema={noteSchema.min(1, 'Type a note.')}
          submitLabel="Save note"
          onSubmit={(note) => enqueueWrite({ kind: 'add_fault_note', payload: { fault_id: fault.id, note } })}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </Section>
  );
}
