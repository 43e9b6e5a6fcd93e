import { type LoadableQuery, QueryContent } from './QueryContent';
import { Screen } from './Screen';

interface PendingScreenProps {
  title: string;
  hasBackButton?: boolean;
  query: LoadableQuery<unknown>;
}

/** Stands in for a detail screen whose record is loading or failed to load. */
export function PendingScreen({ query, ...screenProps }: PendingScreenProps) {
  return (
    <Screen background="surface" {...screenProps}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
