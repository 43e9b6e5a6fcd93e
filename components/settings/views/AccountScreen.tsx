import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignOutButton } from '@/components/sync/views/SignOutButton';
import { Button } from '@/components/ui/Button';
import { ButtonBar } from '@/components/ui/ButtonBar';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { toOptions } from '@/components/ui/OptionDialog';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/design/tokens';
import { roleLabels } from '@/constants/labels';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useSession } from '@/contexts/SessionContext';
import { type SchemePreference, useTheme } from '@/contexts/ThemeContext';
import { useLookups } from '@/hooks/useLookups';

import { PasswordDialog } from './PasswordDialog';

const schemeOptions = toOptions<SchemePreference>({ system: 'Match device', light: 'Light', dark: 'Dark' });

export function AccountScreen() {
  const { user } = useSession();
  const { organisation } = useLookups();
  const { appVersion } = useDependencies();
  const { schemePreference, setSchemePreference } = useTheme();
  const [isChangingPassword, setIsChangingPassword] = useState(false);

  return (
    <Screen title="Account" subtitle={organisation.name} hasBackButton layout="form">
      <Card style={styles.profile}>
        <Row gap="lg">
          <IconTile icon={UserRound} tone="primary" isLarge />
          <View style={styles.identity}>
            <Row wraps>
              <Text variant="heading" style={styles.name}>
                {user.display_name}
              </Text>
              <Pill label={roleLabels[user.role]} tone="primary" />
            </Row>
            <Text variant="caption" color="secondary">
              {user.email}
            </Text>
          </View>
        </Row>
        <ButtonBar>
          <Button
            label="Change password"
            icon={KeyRound}
            variant="secondary"
            onPress={() => setIsChangingPassword(true)}
          />
          <SignOutButton />
        </ButtonBar>
      </Card>
      <Section title="Colour scheme" gap="sm">
        <SegmentedControl
          label="Colour scheme"
          options={schemeOptions}
          value={schemePreference}
          onChange={setSchemePreference}
        />
        <Text variant="caption" color="tertiary">
          Dark dims the map too, for night work.
        </Text>
      </Section>
      <Section title="About" gap="sm">
        <ListCard>
          <ListRow icon={Info} title="Lampwright" subtitle={`Version ${appVersion}`} hasDivider />
          <ListRow
            icon={MapPinned}
            title="Map data"
            subtitle="© OpenStreetMap contributors, under the Open Database License"
            hasDivider={false}
          />
        </ListCard>
      </Section>
      {isChangingPassword && <PasswordDialog onClose={() => setIsChangingPassword(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { gap: spacing.lg },
  identity: { flex: 1, gap: spacing.xs },
  name: { flexShrink: 1 },
});
