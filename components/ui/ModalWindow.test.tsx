import { render, screen } from '@testing-library/react-native';
import { Keyboard, Text } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalWindow } from './ModalWindow';

function TopInset() {
  return <Text>{`top: ${useSafeAreaInsets().top}`}</Text>;
}

test("its content gets the window's insets instead of the screen's", () => {
  render(
    <SafeAreaInsetsContext value={{ top: 24, right: 0, bottom: 0, left: 0 }}>
      <ModalWindow label="Position" onClose={() => {}}>
        <TopInset />
      </ModalWindow>
    </SafeAreaInsetsContext>,
  );

  expect(screen.getByText('top: 0')).toBeOnTheScreen();
});

test('opening it dismisses the keyboard', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  jest.spyOn(Keyboard, 'dismiss');

  render(<ModalWindow label="Position" onClose={() => {}} />);

  expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
});
