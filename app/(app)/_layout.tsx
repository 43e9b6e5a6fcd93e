import { SignedInNavigator } from '@/components/shell/SignedInNavigator';
import { SignedInProviders } from '@/components/shell/SignedInProviders';

export default function SignedInLayout() {
  return (
    <SignedInProviders>
      <SignedInNavigator />
    </SignedInProviders>
  );
}
