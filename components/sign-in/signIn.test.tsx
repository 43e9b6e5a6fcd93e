import { screen } from '@testing-library/react-native';

import { enterText } from '@/test/formActions';
import { createTestDevice, launchApp, renderApp, submitSignIn } from '@/test/renderApp';

test('a wrong password shows an error', async () => {
  await launchApp(createTestDevice());

  await submitSignIn('clerk@lampwright.test', 'incorrect');

  expect(await screen.findByText(/email and password do not match/)).toBeVisible();
});

test('an unreachable server is named as the cause', async () => {
  const device = createTestDevice();
  await launchApp(device);
  await device.setOnline(false);

  await submitSignIn('clerk@lampwright.test');

  expect(await screen.findByText(/server could not be reached/)).toBeVisible();
});

test('a user without an organisation is told to ask for access', async () => {
  const device = createTestDevice();
  device.state.users.find(({ role }) => role === 'clerk').isRemoved = true;
  await launchApp(device);

  await submitSignIn('clerk@lampwright.test');

  expect(await screen.findByText('Ask your administrator for access')).toBeVisible();
});

test('a build without a server address signs in at the typed host over HTTPS', async () => {
  const device = createTestDevice();
  device.dependencies.apiBaseUrl = undefined;
  const fetchSpy = jest.spyOn(device.dependencies.transport, 'fetch');
  await launchApp(device);

  await enterText('Server address', ' lighting.example.test/ ');
  await submitSignIn('clerk@lampwright.test');

  await screen.findByLabelText('More');
  expect(fetchSpy.mock.calls[0][0].url).toBe('https://lighting.example.test/auth/login');
});

test('the user stays signed in after a restart', async () => {
  const device = await renderApp({ role: 'clerk', path: '/more' });
  screen.unmount();

  await launchApp(device);

  expect(await screen.findByLabelText('More')).toBeVisible();
});

test("the tab bar holds only the role's destinations", async () => {
  await renderApp({ role: 'clerk', path: '/more' });

  expect(screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel)).toEqual([
    'Map',
    'Faults',
    'More',
  ]);
});
