import {
  Box,
  Cctv,
  CircleDot,
  Cylinder,
  type IconNode,
  LampCeiling,
  Lightbulb,
  MapPin,
  PlugZap,
  Signpost,
  TreeDeciduous,
  TriangleAlert,
  Wrench,
  X,
  Zap,
} from 'lucide';
import type { MapLibreMap } from 'maplibre-gl';

import { assetTypeIcons, toAssetTypeIconName } from '@/constants/assetTypeIcons';
import { brandColors, type Colors } from '@/constants/design/colors';
import type { AssetStatus } from '@/types/api';

import type { Marker } from '../messages';
import { DOT_RADIUS, DOT_STROKE_WIDTH, RING_SEGMENT_COUNT } from './constants';

/** Every image is a square of this size in points, with the origin at its centre. */
const IMAGE_SIZE = 48;
const LUCIDE_SIZE = 24;
const FOCUSED_DOT_RADIUS = 8;

const iconsByLucideName = {
  box: Box,
  cctv: Cctv,
  'circle-dot': CircleDot,
  cylinder: Cylinder,
  'lamp-ceiling': LampCeiling,
  lightbulb: Lightbulb,
  'map-pin': MapPin,
  'plug-zap': PlugZap,
  signpost: Signpost,
  'tree-deciduous': TreeDeciduous,
  zap: Zap,
};

interface Appearance {
  fill: string;
  iconColor: string;
  icon?: IconNode;
}

function getStatusAppearance(status: AssetStatus, colors: Colors): Appearance {
  return {
    ok: { fill: colors.success.fill, iconColor: colors.surface },
    faulty: { fill: colors.danger.fill, iconColor: colors.textOnFill, icon: TriangleAlert },
    in_work: { fill: colors.warning.fill, iconColor: brandColors.navy, icon: Wrench },
    removed: { fill: colors.neutral.fill, iconColor: colors.surface, icon: X },
  }[status];
}

function drawIcon(icon: IconNode, size: number, attributes: string): string {
  const elements = icon.map(([tag, values]) => {
    const pairs = Object.entries(values).map(([name, value]) => `${name}="${value}"`);
    return `<${tag} ${pairs.join(' ')}/>`;
  });
  const transform = `translate(${-size / 2} ${-size / 2}) scale(${size / LUCIDE_SIZE})`;
  return `<g transform="${transform}" stroke-linecap="round" stroke-linejoin="round" ${attributes}>${elements.join('')}</g>`;
}

function drawDisc(radius: number, { fill, iconColor, icon = [] }: Appearance, colors: Colors): string {
  return (
    `<circle r="${radius}" fill="${fill}" stroke="${colors.surface}" stroke-width="${radius / 6}"/>` +
    drawIcon(icon, radius * 1.15, `fill="none" stroke="${iconColor}" stroke-width="2.4"`)
  );
}

/** The type's icon on the status colour, with the status symbol as a badge so that colour is not the only sign. */
function drawTypeMarker(appearance: Appearance, iconName: string, colors: Colors): string {
  const icon = iconsByLucideName[assetTypeIcons[toAssetTypeIconName(iconName)].lucideName];
  if (!appearance.icon) {
    return drawDisc(11.5, { ...appearance, icon }, colors);
  }
  const badge = `<g transform="translate(12 -12)">${drawDisc(8.5, appearance, colors)}</g>`;
  return drawDisc(14.5, { ...appearance, icon }, colors) + badge;
}

/** Each arc starts at the bottom, away from the fault count badge, and covers the start of the one before. */
function drawCluster(faultySegmentCount: number, notOkSegmentCount: number, colors: Colors): string {
  const drawArc = (color: string, segmentCount: number) =>
    `<circle r="22" fill="none" stroke="${color}" stroke-width="3.5" transform="rotate(90)" ` +
    `pathLength="${RING_SEGMENT_COUNT}" stroke-dasharray="${segmentCount} ${RING_SEGMENT_COUNT - segmentCount}"/>`;
  return (
    `<circle r="22" fill="${colors.surface}"/>` +
    drawArc(colors.success.fill, RING_SEGMENT_COUNT) +
    drawArc(colors.warning.fill, notOkSegmentCount) +
    drawArc(colors.danger.fill, faultySegmentCount)
  );
}

/** imageId is a kind and its parameters, joined with "/" by an icon-image expression in markerLayers.ts. */
function drawImage(imageId: string, colors: Colors): string {
  const [kind, ...parameters] = imageId.split('/');
  switch (kind) {
    case 'status':
      return drawDisc(13, getStatusAppearance(parameters[0] as AssetStatus, colors), colors);
    case 'type':
      return drawTypeMarker(getStatusAppearance(parameters[0] as AssetStatus, colors), parameters[1], colors);
    case 'cluster':
      return drawCluster(Number(parameters[0]), Number(parameters[1]), colors);
    case 'badge': {
      const characterCount = Number(parameters[0]);
      const width = 14 + 6 * characterCount;
      return `<rect x="${-width / 2}" y="-10" width="${width}" height="20" rx="10" fill="${colors.danger.fill}" stroke="${colors.surface}" stroke-width="1.5"/>`;
    }
    case 'pin':
      return drawIcon(
        MapPin,
        IMAGE_SIZE,
        `fill="${colors.primary.fill}" stroke="${colors.textOnFill}" stroke-width="1.3"`,
      );
    default:
      throw new Error(`imageId "${imageId}" has an unknown kind`);
  }
}

function wrapInSvg(content: string, size = IMAGE_SIZE): string {
  const viewBox = [-IMAGE_SIZE / 2, -IMAGE_SIZE / 2, IMAGE_SIZE, IMAGE_SIZE].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${content}</svg>`;
}

/** SVG that is at least as large as what markerLayers.ts draws for the same marker. */
export function drawMarker(
  [, , , status, icon]: Marker,
  { isDetailed, isFocused }: { isDetailed: boolean; isFocused: boolean },
  colors: Colors,
): string {
  if (isDetailed) {
    return wrapInSvg(drawImage(`type/${status}/${icon}`, colors));
  }
  if (status !== 'ok') {
    return wrapInSvg(drawImage(`status/${status}`, colors));
  }
  const radius = isFocused ? FOCUSED_DOT_RADIUS : DOT_RADIUS;
  return wrapInSvg(
    `<circle r="${radius + DOT_STROKE_WIDTH}" fill="${colors.surface}"/><circle r="${radius}" fill="${colors.success.fill}"/>`,
  );
}

export function drawFocusRing(isDetailed: boolean, { primary }: Colors): string {
  return wrapInSvg(
    `<circle r="${isDetailed ? 25 : 21}" fill="${primary.fill}" fill-opacity="0.2" stroke="${primary.text}" stroke-width="2"/>`,
  );
}

/** Draws each image that the layers name when it is first needed. */
export function provideMarkerImages(map: MapLibreMap, colors: Colors): void {
  const pixelRatio = Math.max(2, Math.ceil(window.devicePixelRatio));
  const pixelSize = IMAGE_SIZE * pixelRatio;
  // Every tile that needs an image asks for it, also while it is being decoded.
  const additionsByImageId = new Map<string, Promise<void>>();

  async function addImage(imageId: string): Promise<void> {
    const image = new Image(pixelSize, pixelSize);
    image.src = `data:image/svg+xml,${encodeURIComponent(wrapInSvg(drawImage(imageId, colors), pixelSize))}`;
    await image.decode();
    map.addImage(imageId, image, { pixelRatio });
  }

  map.setMissingStyleImageResolver((imageId) => {
    const addition =
      additionsByImageId.get(imageId) ?? addImage(imageId).finally(() => additionsByImageId.delete(imageId));
    additionsByImageId.set(imageId, addition);
    return addition;
  });
}
