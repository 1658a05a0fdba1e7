import { expect, type Locator, type Page } from "@playwright/test";
import { pngBytes } from "@/tests/support/builders";
import { PASSWORD } from "@/tests/support/world";

type Within = Page | Locator;

export const button = (within: Within, name: string | RegExp) =>
  within.getByRole("button", { name, exact: true });
export const radio = (within: Within, name: string) =>
  within.getByRole("radio", { name, exact: true });
export const field = (within: Within, name: string) =>
  within.getByRole("textbox", { name, exact: true });
export const heading = (within: Within, name: string | RegExp) =>
  within.getByRole("heading", { name, exact: true });
/** Screens behind the one on show stay in the page, so text is looked for among the visible. */
export const shown = (within: Within, text: string | RegExp) =>
  within.getByText(text).filter({ visible: true });
export const banner = (page: Page) => page.getByTestId("sync-banner").filter({ visible: true });
export const stopRow = (page: Page, stop: { awb: string }) =>
  page.getByTestId(`stop-${stop.awb}`).filter({ visible: true });
export const figure = (page: Page, label: string, value: string | number) =>
  page.getByRole("group", { name: `${label}: ${value}`, exact: true });

export const openTab = (page: Page, name: "Run" | "Map" | "Summary" | "Profile") =>
  page.getByRole("tab", { name }).click();

/** Fills in Sign-in, wherever that leads. */
export async function submitSignIn(page: Page, mobile: string, password = PASSWORD) {
  if (!page.url().endsWith("/sign-in")) await page.goto("/");
  await field(page, "Mobile number").fill(mobile);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await button(page, "Sign in").click();
}

export async function signIn(page: Page, person: { mobile: string }, password = PASSWORD) {
  await submitSignIn(page, person.mobile, password);
  await expect(page).toHaveURL(/\/(run|staff|apply)/);
}

export async function startRun(page: Page) {
  await button(page, "Start run").click();
  await expect(button(page, /Next stop/)).toBeVisible();
  // Starting also puts the stops in order.
  await expect(button(page, "Optimize route")).toBeEnabled();
}

/** From Today's Run. */
export async function openOutcome(page: Page, stop: { awb: string }) {
  await stopRow(page, stop).click();
  await button(page, "Record outcome").click();
}

export async function sign(page: Page) {
  const pad = page.getByTestId("signature-pad");
  await pad.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await pad.boundingBox())!;
  await page.mouse.move(x + width * 0.15, y + height * 0.6);
  await page.mouse.down();
  for (let step = 1; step <= 24; step++) {
    const across = 0.15 + step * 0.028 + Math.sin(step * 1.1) * 0.04;
    const down = 0.5 + (Math.cos(step * 1.1) * 2) / (step + 6);
    await page.mouse.move(x + width * across, y + height * down);
  }
  await page.mouse.up();
}

/** Answers the file chooser that `opener` brings up. */
export async function chooseFile(
  page: Page,
  opener: Locator,
  file = { name: "photo.png", mimeType: "image/png", buffer: pngBytes(320) as Buffer },
) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), opener.click()]);
  await chooser.setFiles(file);
}

export async function addPhoto(page: Page, file?: Parameters<typeof chooseFile>[2]) {
  const photos = button(page, /^Remove photo/);
  const before = await photos.count();
  await chooseFile(page, button(page, "Take photo"), file);
  await expect(photos).toHaveCount(before + 1);
}

interface Deliverable {
  awb: string;
  codAmount: number;
}

/** Completes an open outcome form, without saving it. */
export async function fillDelivery(page: Page, stop: Deliverable, photos = 1) {
  if (stop.codAmount > 0) await field(page, "Amount received").fill(String(stop.codAmount));
  await radio(page, "Self").click();
  await sign(page);
  for (let taken = 0; taken < photos; taken++) await addPhoto(page);
}

export async function saveOutcome(page: Page) {
  await button(page, /^Save /).click();
  await expect(heading(page, "Today's Run")).toBeVisible();
  // The address follows a moment later, and a reload before then would reopen the form's page.
  await expect(page).toHaveURL(/\/run$/);
}

/** From Today's Run and back to it, with a signature and photos. */
export async function deliverStop(page: Page, stop: Deliverable, photos = 1) {
  await openOutcome(page, stop);
  await fillDelivery(page, stop, photos);
  await saveOutcome(page);
}

export async function failStop(page: Page, stop: { awb: string }, { reattempt = false } = {}) {
  await openOutcome(page, stop);
  await radio(page, "Failed").click();
  await radio(page, "Customer unavailable").click();
  if (reattempt) await page.getByRole("checkbox", { name: /Reattempt today/ }).click();
  await saveOutcome(page);
}

/** From any tab, to the Debrief screen. */
export async function closeDay(page: Page) {
  await openTab(page, "Summary");
  await button(page, "Close day").click();
  await button(page, "Close and debrief").click();
  await expect(button(page, "Submit debrief")).toBeVisible();
}
