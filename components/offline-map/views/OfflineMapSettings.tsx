import Upload from 'lucide-react-native/icons/upload';

import { useMapController } from '@/components/map/data/useMapController';
import { MapCanvas } from '@/components/map/views/MapCanvas';
import { MapFrame } from '@/components/map/views/MapFrame';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { DetailGrid } from '@/components/ui/DetailGrid';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLookups } from '@/hooks/useLookups';
import { formatNumber } from '@/lib/format/numbers';
import { calculateCentre } from '@/lib/geometry/bounds';
import type { TileArchive } from '@/types/api';

import { useArchiveDownload } from '../data/useArchiveDownload';
import {
  archiveErrorMessages,
  useDeleteTileArchive,
  useUploadTileArchive,
} from '../data/useTileArchiveMutations';
import { TransferProgress } from './TransferProgress';

const PREVIEW_ZOOM = 15;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/** The body of the Settings section in which an administrator replaces the organisation's street map. */
export function OfflineMapSettings() {
  const tileArchive = useLookups().tile_archive;
  const { upload, fraction } = useUploadTileArchive();
  const deleteArchive = useDeleteTileArchive();

  return (
    <>
      <ArchivePreview key={tileArchive?.id} tileArchive={tileArchive} />
      <Card>
        <Text variant="heading">{tileArchive ? 'Your organisation’s map' : 'Built-in map'}</Text>
        {tileArchive ? (
          <ArchiveDetails tileArchive={tileArchive} />
        ) : (
          <Text color="secondary">
            It covers only the area that came with the app. Elsewhere, assets show on a plain background until
            you upload a map.
          </Text>
        )}
      </Card>
      {fraction !== undefined && <TransferProgress label="Uploading the map" fraction={fraction} />}
      <ErrorBanner error={upload.error} messages={archiveErrorMessages} />
      <Row wraps>
        <Button
          label={tileArchive ? 'Replace map' : 'Upload a map'}
          icon={Upload}
          isLoading={upload.isPending}
          onPress={upload.mutate}
        />
        {tileArchive && !upload.isPending && (
          <DeleteButton
            label="Remove map"
            confirmTitle="Remove this map?"
            confirmMessage="Every device goes back to the built-in map. Your assets are not affected."
            confirmLabel="Remove"
            onDelete={deleteArchive}
          />
        )}
      </Row>
      <Section title="How it works">
        <Text color="secondary">
          Whoever runs your Lampwright server can build a map file (.pmtiles, up to 500 MB) of your area from
          OpenStreetMap. Each device downloads it once and then shows it without a connection.
        </Text>
      </Section>
    </>
  );
}

function ArchivePreview({ tileArchive }: { tileArchive: TileArchive | undefined }) {
  const { organisation } = useLookups();
  const bounds = tileArchive?.bounds;
  // Fitting a county would zoom out past the archive's lowest level, so the preview shows its middle.
  const centre = bounds ? calculateCentre(bounds) : organisation.default_centre;
  const controller = useMapController({ kind: 'centre', centre, zoom: PREVIEW_ZOOM });
  return (
    <MapFrame height={220}>
      <MapCanvas controller={controller} isMovable={false} />
    </MapFrame>
  );
}

function ArchiveDetails({ tileArchive }: { tileArchive: TileArchive }) {
  const { formatDay } = useDateFormat();
  const { download, isDownloaded, retryDownload } = useArchiveDownload();
  const sizeMegabytes = Math.max(tileArchive.size_bytes / BYTES_PER_MEGABYTE, 0.1);
  return (
    <>
      <DetailGrid
        details={[
          { label: 'Size', value: `${formatNumber(sizeMegabytes, 1)} MB` },
          { label: 'Uploaded', value: formatDay(tileArchive.uploaded_at) },
          { label: 'On this device', value: isDownloaded ? 'Downloaded' : 'Not yet' },
        ]}
      />
      {download.status === 'downloading' && (
        <TransferProgress label="Downloading to this device" fraction={download.fraction} />
      )}
      {download.status === 'interrupted' && (
        <Banner
          tone="warning"
          message="The download was interrupted, so this device still shows the previous map."
          action={{ label: 'Try again', onPress: retryDownload }}
        />
      )}
    </>
  );
}
