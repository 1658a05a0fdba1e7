import { join } from "node:path";
import {
  button,
  deliverStop,
  expect,
  failStop,
  field,
  openTab,
  radio,
  settle,
  shown,
  sign,
  signIn,
  startRun,
  test,
} from "../browser/support";

const ROWS = [
  ["Ananya Rao", "42, 12th Main, HAL 2nd Stage", 12.9702, 77.6412, 1249, "urgent"],
  ["Imran Pasha", "Flat 3B, Palm Court, 80 Feet Road", 12.9731, 77.6471, 450, "high"],
  ["Deepa Nair", "7, 4th Cross, Jeevan Bima Nagar", 12.9668, 77.6568, 0, "normal"],
  ["Joseph D'Souza", "118, Temple Street, New Thippasandra", 12.9738, 77.6541, 899, "normal"],
  ["Kavya Hegde", "23, 1st Main, Domlur Layout", 12.9611, 77.6387, 2150, "normal"],
  ["Harpreet Singh", "9, Cambridge Road, Halasuru", 12.9716, 77.6281, 0, "normal"],
  ["Meenakshi Iyer", "56, Double Road, Binnamangala", 12.9822, 77.6372, 640, "normal"],
  ["Rahul Verma", "301, Lake View, Kaggadasapura Road", 12.9851, 77.6603, 0, "normal"],
].map(([customerName, address, lat, lng, codAmount, priority]) => ({
  customerName,
  lat,
  lng,
  codAmount,
  priority,
  address: `${address}, Bengaluru`,
  instructions: priority === "high" ? "Call from the gate. Third floor, no lift." : "",
}));

test("regenerates docs/screenshots", async ({ page, context, server, rider }) => {
  async function save(name: string) {
    await expect(shown(page, /saved$/)).toBeHidden();
    await settle(page);
    await page.screenshot({
      path: join(import.meta.dirname, `../../docs/screenshots/${name}.png`),
    });
  }
  await server.assign(rider, ROWS);
  await signIn(page, rider);
  await startRun(page);
  await expect.poll(async () => (await rider.today()).run.stopOrder).toHaveLength(ROWS.length);
  const [first, second, third] = (await rider.today()).shipments;
  await context.setOffline(true);
  await deliverStop(page, first);
  await save("todays-run");
  await context.setOffline(false);
  await expect(shown(page, "Sent")).toBeVisible();

  await openTab(page, "Map");
  await expect(page.getByTestId("rider-position")).toBeVisible();
  await save("route-map");
  await button(page, /Next stop/).click();
  await save("shipment-detail");
  await button(page, "Record outcome").click();
  await field(page, "Amount received").fill(String(second.codAmount));
  await radio(page, "Self").click();
  await sign(page);
  await save("delivery-outcome");

  await page.goto("/run");
  await deliverStop(page, second, 1);
  await failStop(page, third);
  await page.emulateMedia({ colorScheme: "dark" });
  await openTab(page, "Summary");
  await save("day-summary");
});
