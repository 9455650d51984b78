import { format } from 'date-fns/format';
import type { Locator, Page } from 'playwright-core';

/** Selects date in the open date picker and confirms it. */
export async function pickDate(page: Page, date: Date) {
  const picker = page.getByTestId('date-time-picker');
  await picker
    .getByRole('combobox', { name: 'Year' })
    .selectOption(format(date, 'yyyy'));
  await picker
    .getByRole('combobox', { name: 'Month' })
    .selectOption(format(date, 'MMMM'));
  await picker
    .getByRole('button', { name: format(date, 'MMMM d, yyyy') })
    .click();
  await picker.getByRole('button', { name: 'Done' }).click();
}

/** Selects time, formatted like "8:30 AM", in the open time picker and confirms it. */
export async function pickTime(page: Page, time: string) {
  const picker = page.getByTestId('date-time-picker');
  for (const [wheelIndex, name] of time.split(/[: ]/).entries()) {
    await picker
      .getByRole('listbox')
      .nth(wheelIndex)
      .getByRole('option', { name, exact: true })
      .click();
  }
  await picker.getByRole('button', { name: 'Done' }).click();
}

/** Presses button, which opens the photo picker, and selects the image at imagePath. */
export async function pickPhoto(button: Locator, imagePath: string) {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles(imagePath);
}
