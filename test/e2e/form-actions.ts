import type { Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Opens the SelectField with label and picks the option whose name starts with optionLabel. */
export async function selectOption(page: Page, label: string, optionLabel: string) {
  await pressButton(page, new RegExp(`^${label}:`));
  await page.getByRole('radio', { name: new RegExp(`^${optionLabel}`) }).click();
}
