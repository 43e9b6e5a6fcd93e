export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';
export { RootNavigator as default } from '@/components/shell/RootNavigator';
