import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { AppRoot } from '@/components/shell/AppRoot';

import { createBrowserDependencies } from './stand-ins/createBrowserDependencies';

// The server of a static export names the API in a meta tag, so one export works with any port.
const apiBaseUrl =
  document.querySelector<HTMLMetaElement>('meta[name="api-base-url"]')?.content ??
  process.env.EXPO_PUBLIC_API_BASE_URL;

const dependencies = createBrowserDependencies(apiBaseUrl);

registerRootComponent(() => <AppRoot dependencies={dependencies} />);
