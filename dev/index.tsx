import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { use } from 'react';

import { AppRoot } from '@/components/shell/AppRoot';

import { createBrowserDependencies } from './stand-ins/createBrowserDependencies';
import './stand-ins/switch.css';

// The server of a static export names the API in a meta tag, so one export works with any port.
const apiBaseUrl =
  document.querySelector<HTMLMetaElement>('meta[name="api-base-url"]')?.content ??
  process.env.EXPO_PUBLIC_API_BASE_URL;

const dependencies = apiBaseUrl
  ? Promise.resolve(createBrowserDependencies(apiBaseUrl))
  : import('./stand-ins/createInMemoryDependencies').then((module) => module.createInMemoryDependencies());

registerRootComponent(function Preview() {
  return <AppRoot dependencies={use(dependencies)} />;
});
