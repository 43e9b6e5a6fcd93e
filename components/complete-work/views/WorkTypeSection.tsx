import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/design/tokens';
import { COMMON_WORK_TYPES } from '@/lib/work/componentSlots';

interface WorkTypeSectionProps {
  value: string;
  error: string | undefined;
  onChange: (workType: string) => void;
}

export function WorkTypeSection({ value, error, onChange }: WorkTypeSectionProps) {
  const [isOther, setIsOther] = useState(value !== '' && !COMMON_WORK_TYPES.includes(value));

  function selectCommonType(workType: string): void {
    setIsOther(false);
    onChange(workType);
  }

  function selectOther(): void {
    setIsOther(true);
    onChange(isOther ? value : '');
  }

  return (
    <Section title="Work type">
      <View style={styles.chips}>
        {COMMON_WORK_TYPES.map((workType) => (
          <Chip
            key={workType}
            label={workType}
            isSelected={!isOther && workType === value}
            onPress={() => selectCommonType(workType)}
          />
        ))}
        <Chip label="Other" isSelected={isOther} onPress={selectOther} />
      </View>
      {isOther && (
        <TextField
          label="Other work"
          isRequired
          placeholder="For example, Column painted"
          value={value}
          error={error}
          onChangeText={onChange}
        />
      )}
      {!isOther && !!error && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
