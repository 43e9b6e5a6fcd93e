import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';

import { PriorityPill } from '@/components/faults/views/PriorityPill';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { responseTimeLabels } from '@/constants/labels';
import { useLookups } from '@/hooks/useLookups';
import { joinDetails } from '@/lib/format/text';
import type { FaultCode } from '@/types/api';

import { FaultCodeDialog } from './FaultCodeDialog';
import { SectionScreen, type SectionScreenProps } from './SectionScreen';

export function FaultCodesSection(props: SectionScreenProps) {
  const { fault_codes } = useLookups();
  const [editor, setEditor] = useState<{ faultCode?: FaultCode }>();

  return (
    <SectionScreen
      subtitle="What can be reported"
      actions={<Button label="Add code" icon={Plus} onPress={() => setEditor({})} />}
      {...props}
    >
      <View>
        {fault_codes.map((faultCode) => (
          <ListRow
            key={faultCode.id}
            title={faultCode.label}
            subtitle={joinDetails(
              faultCode.code,
              `Due in ${responseTimeLabels[faultCode.default_priority]}`,
              !faultCode.check_guarantees && 'No guarantee check',
            )}
            trailing={
              faultCode.hidden ? (
                <Pill label="Hidden" />
              ) : (
                <PriorityPill priority={faultCode.default_priority} />
              )
            }
            hasChevron
            hasDivider
            onPress={() => setEditor({ faultCode })}
          />
        ))}
      </View>
      {editor && <FaultCodeDialog faultCode={editor.faultCode} onClose={() => setEditor(undefined)} />}
    </SectionScreen>
  );
}
