import { expect, type Page } from "@playwright/test";
import { button, heading } from "./support";

export const runCard = (page: Page, person: { user: { name: string } }) =>
  page.getByTestId("run-card").filter({ hasText: person.user.name, visible: true });

export const boardStatus = (page: Page) => page.getByTestId("board-status");

export const back = (page: Page) => button(page, "Back").filter({ visible: true }).click();

/** From the board, or from Earlier days. */
export async function openRun(page: Page, person: { user: { name: string } }) {
  await runCard(page, person).click();
  await expect(heading(page, person.user.name)).toBeVisible();
}

/** From Reassign, with the stops picked. */
export async function confirmMove(page: Page, to: { user: { name: string } }) {
  await button(page, /^Reassign \d+ stops?$/).click();
  await page.getByRole("radio", { name: to.user.name }).click();
  await button(page, `Confirm move to ${to.user.name}`).click();
}
