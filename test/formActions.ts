import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressControl(role: 'button' | 'radio' | 'checkbox', name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function pressLabel(label: string | RegExp) {
  const element = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(element));
}

export async function enterText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Opens the SelectField with label and picks the option whose name starts with optionLabel. */
export async function selectOption(label: string, optionLabel: string) {
  await pressButton(new RegExp(`^${label}:`));
  await pressControl('radio', new RegExp(`^${optionLabel}`));
}

export async function setSwitch(label: string, value: boolean) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent(control, 'valueChange', value));
}
