import base from "../../playwright.config";

export default {
  ...base,
  testDir: ".",
  outputDir: "../../test-results",
  use: { ...base.use, viewport: { width: 360, height: 740 }, deviceScaleFactor: 1.5 },
};
