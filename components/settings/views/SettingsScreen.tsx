import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SplitView } from '@/components/ui/SplitView';
import { spacing } from '@/constants/design/tokens';
import { useLayout } from '@/hooks/useLayout';
import { useLookups } from '@/hooks/useLookups';

import { type SettingsSection, settingsSections } from './settingsSections';

export function SettingsScreen() {
  const router = useRouter();
  const lookups = useLookups();
  const { isTablet } = useLayout();
  const [selectedSection, setSelectedSection] = useState(settingsSections[0]);

  function openSection(section: SettingsSection): void {
    setSelectedSection(section);
    if (!isTablet) {
      router.push(`/settings/${section.name}`);
    }
  }

  const list = (
    <Screen title="Settings" hasBackButton={!isTablet}>
      <View style={styles.sections}>
        {settingsSections.map((section) => (
          <Card
            key={section.name}
            isSelected={isTablet && section === selectedSection}
            onPress={() => openSection(section)}
            style={styles.card}
          >
            <ListRow
              title={section.title}
              subtitle={section.getSummary(lookups)}
              icon={section.icon}
              tone="primary"
              hasChevron
            />
          </Card>
        ))}
      </View>
    </Screen>
  );
  return <SplitView list={list} detail={<selectedSection.Content title={selectedSection.title} />} />;
}

export function SettingsSectionScreen({ name }: { name: string }) {
  const section = settingsSections.find((candidate) => candidate.name === name);
  return section ? <section.Content title={section.title} hasBackButton /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({ sections: { gap: spacing.sm }, card: { paddingVertical: spacing.xs } });
