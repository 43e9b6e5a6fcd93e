import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormPasswordField } from '@/components/ui/FormPasswordField';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/design/tokens';
import { useAuth } from '@/contexts/AuthContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { describeSignInError, signInSchema } from '../data/signInForm';

const signOutMessages = {
  expired: 'Your session has ended. Sign in again; any work waiting to sync is still saved.',
  deactivated: 'This account has been deactivated. Any work waiting to sync will still be sent.',
};

export function SignInForm() {
  const styles = useStyles();
  const { signIn, signOutReason, serverAddress } = useAuth();
  const needsServerAddress = useDependencies().apiBaseUrl === undefined;
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: {
      serverAddress: needsServerAddress ? (serverAddress ?? '') : undefined,
      email: '',
      password: '',
    },
  });
  const errorMessage = formState.errors.root?.message;

  const submitForm = handleSubmit(async (credentials) => {
    try {
      await signIn(credentials);
    } catch (error) {
      setError('root', { message: describeSignInError(error) });
    }
  });

  return (
    <View style={styles.card}>
      <Text role="heading" aria-level={2} variant="heading">
        Welcome back
      </Text>
      {!!errorMessage && <Banner tone="danger" message={errorMessage} />}
      {!errorMessage && signOutReason && <Banner tone="warning" message={signOutMessages[signOutReason]} />}
      {needsServerAddress && (
        <FormTextField
          control={control}
          name="serverAddress"
          label="Server address"
          placeholder="lighting.example.gov.uk"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('email')}
        />
      )}
      <FormTextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormPasswordField
        control={control}
        name="password"
        label="Password"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button label="Sign in" isLoading={formState.isSubmitting} onPress={submitForm} />
      <Text variant="caption" color="tertiary" style={styles.help}>
        Forgotten your password? Your administrator can reset it.
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ floatingSurface }) => ({
  card: { ...floatingSurface, gap: spacing.lg, padding: spacing.xl, borderRadius: radii.lg },
  help: { textAlign: 'center' },
}));
