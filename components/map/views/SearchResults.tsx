import Route from 'lucide-react-native/icons/route';
import SearchX from 'lucide-react-native/icons/search-x';

import { AssetRow } from '@/components/assets/views/AssetRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useMapState } from '@/contexts/MapContext';
import { useAssetStore } from '@/hooks/useAssetStore';
import { useIsOnline } from '@/hooks/useIsOnline';
import { groupBy } from '@/lib/collections';
import { formatCount } from '@/lib/format/numbers';
import { getSearchResultKey, type SearchResult } from '@/stores/mapStore';

interface ResultsProps {
  results: SearchResult[];
  onChoose: (result: SearchResult) => void;
}

function ResultSection({ title, results, onChoose }: ResultsProps & { title: string }) {
  const assetStore = useAssetStore();
  if (results.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      {results.map((result) =>
        result.kind === 'asset' ? (
          <AssetRow
            key={getSearchResultKey(result)}
            // A recent result holds the status that the asset had when it was found.
            asset={assetStore.getSummary(result.asset.id) ?? result.asset}
            onPress={() => onChoose(result)}
          />
        ) : (
          <ListRow
            key={getSearchResultKey(result)}
            title={result.street.name}
            subtitle={formatCount(result.street.asset_count, 'asset')}
            icon={Route}
            tone="primary"
            onPress={() => onChoose(result)}
          />
        ),
      )}
    </Section>
  );
}

export function RecentResults({ onChoose }: Pick<ResultsProps, 'onChoose'>) {
  const results = useMapState((state) => state.recentResults);
  if (results.length === 0) {
    return <Text color="secondary">Type an asset’s reference, a street, or a part of each.</Text>;
  }
  return <ResultSection title="Recent" results={results} onChoose={onChoose} />;
}

export function SearchResults({ results, onChoose }: ResultsProps) {
  const isOnline = useIsOnline();
  if (results.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title="No matches"
        message={
          isOnline
            ? 'Check the spelling, or try part of the reference or street.'
            : 'You are offline, so only the areas saved on this device were searched.'
        }
      />
    );
  }
  return [...groupBy(results, (result) => result.kind)].map(([kind, group]) => (
    <ResultSection
      key={kind}
      title={kind === 'street' ? 'Streets' : 'Assets'}
      results={group}
      onChoose={onChoose}
    />
  ));
}
