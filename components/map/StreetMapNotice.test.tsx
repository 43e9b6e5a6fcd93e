import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/formActions';
import { createTestDevice, renderApp } from '@/test/renderApp';

/** The test archive's bounds are empty, so every organisation is outside them. */
async function openMapAsAdmin() {
  const device = createTestDevice();
  await device.addAsset({ reference: 'C-1' });
  await renderApp({ device, role: 'admin' });
}

test('an administrator outside the bundled map is led to the map upload', async () => {
  await openMapAsAdmin();

  await pressButton('Add one');

  expect(await screen.findByText('Upload a map')).toBeOnTheScreen();
});

test('the notice can be dismissed', async () => {
  await openMapAsAdmin();

  await pressButton('Dismiss');

  expect(screen.queryByText('Your area has no street map yet.')).not.toBeOnTheScreen();
});
