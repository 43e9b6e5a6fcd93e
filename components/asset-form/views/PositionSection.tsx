import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinned from 'lucide-react-native/icons/map-pinned';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonBar } from '@/components/ui/ButtonBar';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useDependencies } from '@/contexts/DependenciesContext';
import type { GpsFix } from '@/hooks/useGpsFix';
import { formatNumber } from '@/lib/format/numbers';
import { formatPosition } from '@/lib/format/text';
import type { PlacedPosition } from '@/lib/forms/assetForm';

import { PositionPreview } from './PositionPreview';

/** Columns stand about 30 m apart, so a worse fix could be nearer to the next one. */
const MAX_GOOD_ACCURACY_METRES = 15;

interface PositionSectionProps {
  position: PlacedPosition | undefined;
  error: string | undefined;
  gps: GpsFix;
  /** Absent where the map is beside the form. */
  onOpenMap?: () => void;
}

export function PositionSection({ position, error, gps, onOpenMap }: PositionSectionProps) {
  const { openSettings } = useDependencies();
  const isInaccurate = (position?.accuracyMetres ?? 0) > MAX_GOOD_ACCURACY_METRES;

  return (
    <Section title="Position" gap="sm">
      {onOpenMap && position && (
        <PositionPreview position={position} accuracyMetres={position.accuracyMetres} height={150} />
      )}
      {position ? (
        <ListRow
          icon={MapPinCheck}
          tone={isInaccurate ? 'warning' : 'success'}
          title={describeSource(position)}
          subtitle={formatPosition(position)}
        />
      ) : (
        <ListRow
          icon={MapPin}
          tone={error ? 'danger' : 'neutral'}
          title="Not placed yet"
          subtitle="Stand beside it and use GPS, or tap the map."
        />
      )}
      <ButtonBar>
        <Button
          label="Use GPS"
          icon={LocateFixed}
          variant="secondary"
          isLoading={gps.isLocating}
          onPress={gps.requestFix}
        />
        {onOpenMap && <Button label="Pick on map" icon={MapPinned} variant="secondary" onPress={onOpenMap} />}
      </ButtonBar>
      {!!error && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {isInaccurate && (
        <Banner
          tone="warning"
          message="This GPS fix is rough. Try again in the open, or move the pin on the map."
        />
      )}
      {gps.failure === 'unavailable' && (
        <Banner
          tone="warning"
          message="No GPS fix. Check that location is turned on, or tap the map instead."
        />
      )}
      {gps.failure === 'denied' && (
        <Banner
          tone="warning"
          message="Lampwright is not allowed to use your location. Allow it, or tap the map instead."
          action={{ label: 'Open Settings', onPress: openSettings }}
        />
      )}
    </Section>
  );
}

function describeSource({ source, accuracyMetres }: PlacedPosition): string {
  if (source === 'gps') {
    return accuracyMetres === undefined
      ? 'From GPS'
      : `From GPS, accurate to ${formatNumber(Math.ceil(accuracyMetres))} m`;
  }
  return source === 'map' ? 'Placed on the map' : 'As recorded';
}
