import { join } from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

/** Lets React catch up: icons take their colour from a render that follows a change of theme. */
export function settle(page: Page) {
  return page.evaluate(
    () =>
      new Promise((done) =>
        requestAnimationFrame(() => requestIdleCallback(done, { timeout: 300 })),
      ),
  );
}

async function inBothSchemes(page: Page, look: (scheme: string) => Promise<unknown>) {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await settle(page);
    await look(colorScheme);
  }
}

/** No serious or critical axe fault, in light or dark. */
export function expectAccessible(page: Page) {
  return inBothSchemes(page, async (scheme) => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const faults = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
    expect.soft(faults, `axe at ${page.url()}, ${scheme}`).toEqual([]);
  });
}

/** Saves NAME-light.png and NAME-dark.png in SCREENSHOT_DIR, if that is set. */
export async function screenshots(page: Page, name: string) {
  const folder = process.env.SCREENSHOT_DIR;
  if (!folder) return;
  await inBothSchemes(page, (scheme) =>
    page.screenshot({ path: join(folder, `${name}-${scheme}.png`), scale: "css" }),
  );
}

export async function inspect(page: Page, name: string) {
  await screenshots(page, name);
  await expectAccessible(page);
}

/** Android's largest ordinary text size. It lasts until the page is loaded again. */
export function useLargeText(page: Page) {
  return page.addStyleTag({ content: "html { font-size: 130% }" });
}
