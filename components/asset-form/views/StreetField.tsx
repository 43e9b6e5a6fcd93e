import Signpost from 'lucide-react-native/icons/signpost';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { FormTextField } from '@/components/ui/FormTextField';
import type { Position } from '@/types/api';

import { useStreetSuggestions } from '../data/useStreetSuggestions';

interface StreetFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  placeholder?: string;
  /** While the field is empty, it offers the streets near this position. */
  position?: Position;
}

export function StreetField<Values extends FieldValues, Output>({
  position,
  ...fieldProps
}: StreetFieldProps<Values, Output>) {
  const { value, onChange } = useController(fieldProps).field;
  const streets = useStreetSuggestions(value, position);

  return (
    <View>
      <FormTextField label="Street" autoCapitalize="words" autoCorrect={false} {...fieldProps} />
      {streets.length > 0 && (
        <ChipRow inset={0}>
          {streets.map((street) => (
            <Chip key={street} label={street} icon={Signpost} onPress={() => onChange(street)} />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
