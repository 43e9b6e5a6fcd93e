import { memo, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useHardwareBack } from '@/hooks/useHardwareBack';

import { PANEL_WIDTH, useMapLayout } from '../data/useMapLayout';
import { useMapSearch } from '../data/useMapSearch';
import { RecentResults, SearchResults } from './SearchResults';

interface MapSearchProps {
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
}

export const MapSearch = memo(function MapSearch({ isOpen, onOpenChange }: MapSearchProps) {
  const styles = useStyles();
  const { isTablet, margins } = useMapLayout();
  const search = useMapSearch(() => onOpenChange(false));

  function renderResults(): ReactNode {
    if (search.text.trim() === '') {
      return <RecentResults onChoose={search.chooseResult} />;
    }
    if (search.results) {
      return <SearchResults results={search.results} onChoose={search.chooseResult} />;
    }
    return search.error ? (
      <ErrorState error={search.error} onRetry={search.retry} />
    ) : (
      <Skeleton rowCount={3} />
    );
  }

  return (
    <>
      {isOpen && <ResultsPopover onClose={search.closeSearch}>{renderResults()}</ResultsPopover>}
      <Row style={[styles.bar, margins, isTablet && styles.tabletColumn]}>
        <SearchField
          isFloating
          placeholder="Search reference or street"
          value={search.text}
          onChangeText={search.setText}
          onFocus={() => onOpenChange(true)}
          onSubmitEditing={search.submitText}
          containerStyle={styles.field}
        />
        {isOpen && (
          <Button label="Cancel" variant="ghost" onPress={search.closeSearch} style={styles.cancelButton} />
        )}
      </Row>
    </>
  );
});

function ResultsPopover({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const styles = useStyles();
  const { isTablet, margins, panelTop, panelBottom } = useMapLayout();
  const position = {
    marginTop: panelTop,
    marginBottom: panelBottom,
    marginLeft: margins.left,
    marginRight: margins.right,
  };
  useHardwareBack(onClose);

  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View style={[styles.popover, position, isTablet && styles.tabletColumn]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.results}>
          {children}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ floatingSurface }) => ({
  bar: { position: 'absolute' },
  tabletColumn: { width: PANEL_WIDTH },
  field: { flex: 1, minWidth: 0 },
  cancelButton: { ...floatingSurface, alignSelf: 'stretch', borderRadius: radii.md },
  popover: { ...floatingSurface, flexShrink: 1, overflow: 'hidden', borderRadius: radii.lg },
  results: { gap: spacing.lg, padding: spacing.lg },
}));
