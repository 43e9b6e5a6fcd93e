import { useRef, useState } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useApi } from '@/contexts/SessionContext';
import { useAssetStore } from '@/hooks/useAssetStore';
import { useIsOnline } from '@/hooks/useIsOnline';
import { type Point, unprojectScreenPoint } from '@/lib/geometry/mercator';
import { convertStrokeToLoop } from '@/lib/geometry/stroke';
import type { MapFilter } from '@/lib/selection/assetFilter';
import type { Viewport } from '@/map-page/messages';
import type { MapController } from '@/services/map/mapController';
import { selectAssetsInLoop } from '@/services/map/selectAssetsInLoop';
import type { AssetSummary, Position } from '@/types/api';

import { describeSelectionError } from './describeSelectionError';

interface LassoState {
  status: 'off' | 'drawing' | 'selecting';
  /** Why the last stroke selected nothing, as user text. */
  warning?: string;
}

export interface Lasso extends LassoState {
  startDrawing: () => void;
  cancelDrawing: () => void;
  /** stroke is in points from the map's top left corner. */
  submitStroke: (stroke: Point[]) => void;
  /** Selects everything in view, for users who cannot draw. */
  submitViewport: () => void;
}

interface LassoOptions {
  controller: MapController;
  filter: MapFilter;
  /** May throw SelectionLimitError, which keeps the user drawing. */
  onSelect: (loop: Position[], assets: AssetSummary[]) => void;
}

function listCorners({ size: { width, height } }: Viewport): Point[] {
  return [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: height },
    { x: 0, y: height },
  ];
}

export function useLasso({ controller, filter, onSelect }: LassoOptions): Lasso {
  const api = useApi();
  const assetStore = useAssetStore();
  const isOnline = useIsOnline();
  const { haptics } = useDependencies();
  const [state, setState] = useState<LassoState>({ status: 'off' });
  const abortControllerRef = useRef<AbortController>(undefined);

  function showWarning(warning: string): void {
    haptics.signalWarning();
    setState({ status: 'drawing', warning });
  }

  async function selectLoop(loop: Position[], signal: AbortSignal): Promise<void> {
    const assets = await selectAssetsInLoop({ api, assetStore, isOnline }, loop, filter);
    if (signal.aborted) {
      return;
    }
    if (assets.length === 0) {
      showWarning('There are no assets inside that loop. Draw another.');
      return;
    }
    onSelect(loop, assets);
    haptics.signalSuccess();
    setState({ status: 'off' });
  }

  function submitPoints(getStroke: (viewport: Viewport) => Point[]): void {
    const { viewport } = controller.store.getState();
    const screenLoop = viewport && convertStrokeToLoop(getStroke(viewport));
    if (!screenLoop) {
      showWarning('That did not enclose an area. Draw all the way round the assets.');
      return;
    }
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const loop = screenLoop.map((point) => unprojectScreenPoint(point, viewport.bounds, viewport.size));
    setState({ status: 'selecting' });
    selectLoop(loop, signal).catch((error) => {
      if (!signal.aborted) {
        showWarning(describeSelectionError(error));
      }
    });
  }

  return {
    ...state,
    startDrawing: () => setState({ status: 'drawing' }),
    cancelDrawing() {
      abortControllerRef.current?.abort();
      setState({ status: 'off' });
    },
    submitStroke: (stroke) => submitPoints(() => stroke),
    submitViewport: () => submitPoints(listCorners),
  };
}
