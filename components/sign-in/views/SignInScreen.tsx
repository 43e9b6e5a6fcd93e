import { LinearGradient } from 'expo-linear-gradient';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '@/components/ui/BrandMark';
import { Text } from '@/components/ui/Text';
import { brandColors } from '@/constants/design/colors';
import { spacing } from '@/constants/design/tokens';

import { NightStreet } from './NightStreet';
import { SignInForm } from './SignInForm';

export function SignInScreen() {
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient role="main" colors={[brandColors.navy, brandColors.navyLight]} style={styles.fill}>
      <NightStreet />
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.brand}>
            <BrandMark size={64} />
            <Text role="heading" aria-level={1} variant="title" style={styles.name}>
              Lampwright
            </Text>
            <Text style={styles.tagline}>Every light, fault and repair on one map</Text>
          </View>
          <SignInForm />
        </ScrollView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 448,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
    paddingBottom: 140,
  },
  brand: { alignItems: 'center', gap: spacing.xs },
  name: { marginTop: spacing.sm, color: brandColors.text },
  tagline: { textAlign: 'center', color: brandColors.textSecondary },
});
