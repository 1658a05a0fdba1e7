import {
  banner,
  button,
  closeDay,
  expect,
  failStop,
  fillDelivery,
  inspect,
  openOutcome,
  openTab,
  radio,
  saveOutcome,
  shown,
  signIn,
  startRun,
  stopRow,
  test,
  useLargeText,
} from "./support";

const AWKWARD = [
  {
    customerName: "Venkatanarasimharajuvaripeta Subrahmanyam Lakshminarayana",
    address:
      "Flat 1204, Tower C, Prestige Lakeside Habitat, behind the old water tank, Varthur Main Road, Gunjur, Bengaluru",
    instructions:
      "Call from the gate. The lift is out of order, so use the stairs by the pharmacy.",
    priority: "urgent",
    codAmount: 120000.5,
  },
  {
    customerName: "ಶ್ರೀಮತಿ ಲಕ್ಷ್ಮೀದೇವಮ್ಮ ಕೃಷ್ಣಮೂರ್ತಿ",
    address: "೧೨, ೪ನೇ ಅಡ್ಡರಸ್ತೆ, ಇಂದಿರಾನಗರ, ಬೆಂಗಳೂರು",
    priority: "high",
  },
  { customerName: "श्रीमती अन्नपूर्णा द्विवेदी त्रिपाठी", codAmount: 450, lat: null, lng: null },
];

for (const size of ["usual", "large"]) {
  test(`every rider screen passes axe in light and dark, with ${size} text`, async ({
    page,
    server,
    branch,
  }) => {
    test.slow();
    const look = (name: string) => inspect(page, `${size}-${name}`);
    const rider = await server.addRider(branch, { name: "Mohammed Abdul Rahman Siddiqui Nadaf" });
    await page.goto("/");
    if (size === "large") await useLargeText(page);
    await button(page, "Sign in").click();
    await look("sign-in");
    await signIn(page, rider);
    await expect(shown(page, "No shipments assigned today")).toBeVisible();
    await look("empty");

    const [first, second, third] = (await server.assign(rider, AWKWARD)).shipments;
    await expect(stopRow(page, first)).toBeVisible();
    await look("planned");
    await startRun(page);
    await openTab(page, "Map");
    await expect(page.getByTestId("rider-position")).toBeVisible();
    await look("map");
    await button(page, /Next stop/).click();
    await button(page, "Arrived").click();
    await look("detail");
    await button(page, "Navigate").click();
    await look("chooser");
    await button(page, "Close").click();

    await button(page, "Record outcome").click();
    await look("outcome");
    await button(page, "Save delivery").click();
    await look("outcome-errors");
    await fillDelivery(page, first, 2);
    await look("outcome-filled");
    await page.context().setOffline(true);
    await saveOutcome(page);
    await openOutcome(page, second);
    await radio(page, "Failed").click();
    await radio(page, "Premises closed").click();
    await look("failed");
    await saveOutcome(page);
    await expect(shown(page, "Failed attempt saved")).toBeHidden();
    await look("offline");
    await banner(page).click();
    await look("waiting");
    await button(page, "Close").click();
    await openTab(page, "Profile");
    await look("profile");
    await page.context().setOffline(false);
    await expect(banner(page)).toBeHidden();

    await openTab(page, "Summary");
    await look("summary");
    await button(page, "Close day").click();
    await look("close-blocked");
    await button(page, "Close").click();
    await openTab(page, "Run");
    await failStop(page, third);
    await closeDay(page);
    await expect(shown(page, "Failed attempt saved")).toBeHidden();
    await button(page, "Submit debrief").click();
    await look("debrief");
    for (const yes of await radio(page, "Yes").all()) await yes.click();
    await button(page, "Submit debrief").click();
    await expect(shown(page, "Your day is done")).toBeVisible();
    await look("done");
  });
}
