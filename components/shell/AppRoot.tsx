import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AuthProvider } from '@/contexts/AuthContext';
import { DependenciesContext } from '@/contexts/DependenciesContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import type { Dependencies } from '@/services/dependencies';

import { routeContext } from './routeContext';

interface AppRootProps {
  dependencies: Dependencies;
  /** The first route, when it is not the link that opened the app. */
  initialPath?: string;
}

export function AppRoot({ dependencies, initialPath }: AppRootProps) {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <DependenciesContext value={dependencies}>
        <ThemeProvider>
          <AuthProvider>
            <ExpoRoot context={routeContext} location={initialPath} />
          </AuthProvider>
        </ThemeProvider>
      </DependenciesContext>
    </GestureHandlerRootView>
  );
}
