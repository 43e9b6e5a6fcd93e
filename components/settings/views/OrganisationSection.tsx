import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';

import { PositionPreview } from '@/components/asset-form/views/PositionPreview';
import { Button } from '@/components/ui/Button';
import { DetailGrid } from '@/components/ui/DetailGrid';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/design/tokens';
import { useLookups } from '@/hooks/useLookups';
import { formatNumber } from '@/lib/format/numbers';
import { formatPosition } from '@/lib/format/text';

import { SectionScreen, type SectionScreenProps } from './SectionScreen';

export function OrganisationSection(props: SectionScreenProps) {
  const router = useRouter();
  const { name, time_zone, default_centre, annual_burning_hours, currency, energy_price_per_kwh } =
    useLookups().organisation;

  return (
    <SectionScreen
      subtitle="Used in reports and on the map"
      actions={
        <Button
          label="Edit"
          icon={Pencil}
          variant="secondary"
          onPress={() => router.push('/settings/edit-organisation')}
        />
      }
      {...props}
    >
      <View style={styles.sections}>
        <Section title="Details" gap="md">
          <DetailGrid
            columnCount={2}
            details={[
              { label: 'Name', value: name },
              { label: 'Time zone', value: time_zone.replaceAll('_', ' ') },
            ]}
          />
        </Section>
        <Section title="Energy and money" gap="md">
          <DetailGrid
            columnCount={2}
            details={[
              { label: 'Burning hours', value: `${formatNumber(annual_burning_hours)} a year` },
              { label: 'Currency', value: currency },
              energy_price_per_kwh
                ? { label: 'Energy price', value: `${energy_price_per_kwh} ${currency} per kWh` }
                : { label: 'Energy price', value: 'Not set', color: 'tertiary' },
            ]}
          />
        </Section>
        <Section title="Where the map opens" gap="sm">
          <PositionPreview position={default_centre} height={260} />
          <Text variant="caption" color="secondary">
            {formatPosition(default_centre)}
          </Text>
        </Section>
      </View>
    </SectionScreen>
  );
}

const styles = StyleSheet.create({ sections: { gap: spacing.xl, paddingTop: spacing.sm } });
