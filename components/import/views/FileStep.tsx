import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/design/tokens';
import { useDependencies } from '@/contexts/DependenciesContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useLookups } from '@/hooks/useLookups';

import { MAX_FILE_BYTES } from '../data/importRequests';
import type { ImportFlow } from '../data/useImportFlow';
import { AssetTypeChoice } from './AssetTypeChoice';
import { FILE_TOO_LARGE_MESSAGE, importErrorMessages } from './importErrorMessages';
import { StepScreen } from './StepScreen';

export function FileStep({ flow }: { flow: ImportFlow }) {
  const styles = useStyles();
  const { pickDocument } = useDependencies();
  const { asset_types } = useLookups();
  const { draft, inspectMutation } = flow;
  const [file, setFile] = useState(draft?.file);
  const [fileError, setFileError] = useState<string>();
  const [chosenTypeId, setChosenTypeId] = useState(draft?.typeId);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [initialTypes] = useState(asset_types);
  const addedTypes = asset_types.filter(({ id }) => !initialTypes.some((initial) => initial.id === id));
  const defaultType = asset_types.length === 1 ? asset_types[0] : addedTypes.at(-1);
  const typeId = chosenTypeId ?? defaultType?.id;

  async function chooseFile() {
    inspectMutation.reset();
    setFileError(undefined);
    try {
      const picked = await pickDocument();
      if ((picked?.sizeBytes ?? 0) > MAX_FILE_BYTES) {
        setFileError(FILE_TOO_LARGE_MESSAGE);
      } else if (picked) {
        setFile(picked);
      }
    } catch {
      setFileError('The file could not be opened. Download it to this device and choose it again.');
    }
  }

  function submitSource() {
    setHasSubmitted(true);
    setFileError(file ? undefined : 'Choose a file to import.');
    if (!file || !typeId) {
      return;
    }
    if (file === draft?.file && typeId === draft.typeId) {
      inspectMutation.reset();
      flow.openStep('columns');
    } else {
      inspectMutation.mutate({ file, typeId });
    }
  }

  return (
    <StepScreen
      title="Import assets"
      subtitle="Add or update assets from a spreadsheet"
      hasBackButton
      stepLabel="File"
      secondPane={<FileRequirements />}
      footer={
        <>
          {!!fileError && <Banner tone="danger" message={fileError} />}
          <ErrorBanner error={inspectMutation.error} messages={importErrorMessages} />
          <Button
            label={inspectMutation.isPending ? 'Reading the file' : 'Continue'}
            isLoading={inspectMutation.isPending}
            onPress={submitSource}
          />
        </>
      }
    >
      <Card
        onPress={inspectMutation.isPending ? undefined : chooseFile}
        isSelected={!!file}
        style={[styles.fileCard, !file && styles.emptyFileCard]}
      >
        <IconTile icon={file ? FileSpreadsheet : FileUp} tone={file ? 'success' : 'primary'} isLarge />
        <Text variant="heading" style={styles.centred}>
          {file?.name ?? 'Choose a file'}
        </Text>
        <Text
          variant={file ? 'captionStrong' : 'caption'}
          color={file ? 'primary' : 'secondary'}
          style={styles.centred}
        >
          {file ? 'Choose another file' : 'Excel (.xlsx), CSV or GeoJSON, up to 100 MB'}
        </Text>
      </Card>
      <AssetTypeChoice
        typeId={typeId}
        onChange={setChosenTypeId}
        error={hasSubmitted && !typeId ? 'Choose the type of the assets in the file.' : undefined}
      />
    </StepScreen>
  );
}

function FileRequirements() {
  return (
    <Section title="What the file needs">
      <ListRow
        icon={Table}
        title="One row for each asset"
        subtitle="With a row of column names, in any order"
      />
      <ListRow
        icon={MapPin}
        title="A position"
        subtitle="Latitude and longitude, or British National Grid easting and northing"
      />
      <ListRow
        icon={RefreshCw}
        title="A reference, if you have one"
        subtitle="A row with a known reference updates that asset"
      />
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fileCard: { alignItems: 'center', paddingVertical: spacing.xl },
  emptyFileCard: { borderStyle: 'dashed', borderColor: colors.inputBorder },
  centred: { textAlign: 'center' },
}));
