import Signpost from 'lucide-react-native/icons/signpost';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { FormTextField } from '@/components/ui/FormTextField';
import { useAssetStore } from '@/hooks/useAssetStore';
import { measureDistanceMetres } from '@/lib/geometry/mercator';
import type { AssetStore } from '@/services/asset-store/assetStore';
import type { Position } from '@/types/api';

import type { AssetFormControl } from '../data/useAssetForm';

/** About 100 m north to south. */
const SEARCH_RADIUS_DEGREES = 0.001;
const MAX_SUGGESTION_COUNT = 3;

/** While it is empty, it offers the streets of the assets nearest to position. */
export function StreetField({
  control,
  position,
}: {
  control: AssetFormControl;
  position: Position | undefined;
}) {
  const assetStore = useAssetStore();
  const { value, onChange } = useController({ control, name: 'street' }).field;
  const streets = position && value === '' ? listNearbyStreets(assetStore, position) : [];

  return (
    <View>
      <FormTextField
        control={control}
        name="street"
        label="Street"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {streets.length > 0 && (
        <ChipRow>
          {streets.map((street) => (
            <Chip key={street} label={street} icon={Signpost} onPress={() => onChange(street)} />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

function listNearbyStreets(assetStore: AssetStore, position: Position): string[] {
  const streets = assetStore
    .listSummaries({
      west: position.lng - SEARCH_RADIUS_DEGREES,
      south: position.lat - SEARCH_RADIUS_DEGREES,
      east: position.lng + SEARCH_RADIUS_DEGREES,
      north: position.lat + SEARCH_RADIUS_DEGREES,
    })
    .sort((first, second) => measureDistanceMetres(position, first) - measureDistanceMetres(position, second))
    .flatMap(({ street }) => street || []);
  return [...new Set(streets)].slice(0, MAX_SUGGESTION_COUNT);
}
