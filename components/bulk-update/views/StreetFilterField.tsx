import Signpost from 'lucide-react-native/icons/signpost';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { FormTextField } from '@/components/ui/FormTextField';
import { useAssetSearch } from '@/hooks/useAssetSearch';

import type { BulkForm } from '../data/useBulkForm';

const SEARCH_DELAY_MS = 250;

/** The filter matches a whole street name, so a partial one offers the streets that contain it. */
export function StreetFilterField({ control }: Pick<BulkForm['form'], 'control'>) {
  const { value, onChange } = useController({ control, name: 'street' }).field;
  const [search] = useDebounce(value, SEARCH_DELAY_MS);
  const streets = useAssetSearch(search).data?.streets ?? [];
  const isWholeName = streets.some(({ name }) => name.toLowerCase() === value.trim().toLowerCase());

  return (
    <View>
      <FormTextField
        control={control}
        name="street"
        label="Street"
        placeholder="Any street"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {streets.length > 0 && !isWholeName && (
        <ChipRow inset={0}>
          {streets.map(({ name }) => (
            <Chip key={name} label={name} icon={Signpost} onPress={() => onChange(name)} />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
