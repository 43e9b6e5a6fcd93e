import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppRoot } from '@/components/shell/AppRoot';
import { DeviceDatePicker } from '@/components/ui/DeviceDatePicker';
import { createDeviceDependencies } from '@/services/device/createDeviceDependencies';

const dependencies = { ...createDeviceDependencies(), DatePicker: DeviceDatePicker };

void preventAutoHideAsync();
registerRootComponent(() => <AppRoot dependencies={dependencies} />);
