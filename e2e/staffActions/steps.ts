import { fillFields, findButton, findRow, openTab } from '../support/actions';

export const describeConflict = (actionText) => `${actionText} · By Second Clerk`;

export const findDialogButton = (page, name) => findButton(page.getByRole('dialog'), name);

/** Queues are oldest first, so the last button belongs to the newest record. */
export async function openConfirmation(page, buttonName) {
  await findButton(page, buttonName).last().click();
  return findDialogButton(page, buttonName);
}

export async function openForm(page, buttonName, valuesByLabel, submitName = 'Save') {
  await findButton(page, buttonName).first().click();
  await fillFields(page, valuesByLabel);
  return findDialogButton(page, submitName);
}

export async function openPicker(page, buttonName, rowText) {
  await findButton(page, buttonName).click();
  return findRow(page.getByRole('dialog'), rowText);
}

/** Waits for `driver`'s row, because the cached queue paints first. */
export async function openQueue(page, tabName, driver) {
  await openTab(page, tabName);
  await page.getByText(driver.name).first().waitFor();
}

export async function deleteAccount(staff, { id }) {
  await staff.post(`/users/${id}/deletion-request`);
  return staff.delete(`/users/${id}`);
}
