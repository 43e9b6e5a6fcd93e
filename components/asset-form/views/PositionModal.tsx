import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';

import { PositionPicker } from '@/components/map/views/PositionPicker';
import { Button } from '@/components/ui/Button';
import { ModalWindow } from '@/components/ui/ModalWindow';
import { Screen } from '@/components/ui/Screen';
import { formatPosition } from '@/lib/format/text';
import type { Position } from '@/types/api';

interface PositionModalProps {
  title: string;
  initialPosition: Position | undefined;
  /** Where the map opens while there is no position. */
  initialCentre?: Position;
  onPick: (position: Position) => void;
  onClose: () => void;
}

/** A full-screen map, open while it is mounted, on which a tap places a position. */
export function PositionModal({
  title,
  initialPosition,
  initialCentre,
  onPick,
  onClose,
}: PositionModalProps) {
  const [pickedPosition, setPickedPosition] = useState<Position>();

  function confirmPosition(): void {
    onClose();
    if (pickedPosition) {
      onPick(pickedPosition);
    }
  }

  return (
    <ModalWindow label={title} onClose={onClose}>
      <Screen
        title={title}
        subtitle={pickedPosition ? formatPosition(pickedPosition) : 'Tap the map to place the pin'}
        layout="fill"
        background="surface"
        onBack={onClose}
        footer={
          <Button
            label="Use this position"
            icon={Check}
            disabled={!pickedPosition}
            onPress={confirmPosition}
          />
        }
      >
        <PositionPicker
          value={pickedPosition ?? initialPosition}
          initialCentre={initialCentre}
          onChange={setPickedPosition}
        />
      </Screen>
    </ModalWindow>
  );
}
