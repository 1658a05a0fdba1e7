const { mkdirSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const STORAGE = "android.permission.WRITE_EXTERNAL_STORAGE";

// From Android 12, `allowBackup="false"` no longer stops a transfer to a new phone.
const EXCLUDE_ALL = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join("");
const NO_COPIES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUDE_ALL}</cloud-backup>
  <device-transfer>${EXCLUDE_ALL}</device-transfer>
</data-extraction-rules>
`;

function tightenManifest(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$;
  // Android 8 and older allow cleartext unless told. The debug manifest overrides this.
  application["android:usesCleartextTraffic"] = "false";
  application["android:dataExtractionRules"] = "@xml/no_copies";

  // The image picker needs it to open the camera, but only up to Android 9.
  const { manifest } = config.modResults;
  manifest["uses-permission"] = [
    ...(manifest["uses-permission"] ?? []).filter(({ $ }) => $["android:name"] !== STORAGE),
    {
      $: {
        "android:name": STORAGE,
        "android:maxSdkVersion": "28",
        "tools:replace": "android:maxSdkVersion",
      },
    },
  ];
  return config;
}

function writeRules(config) {
  const folder = join(config.modRequest.platformProjectRoot, "app/src/main/res/xml");
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, "no_copies.xml"), NO_COPIES);
  return config;
}

module.exports = (config) =>
  withDangerousMod(withAndroidManifest(config, tightenManifest), ["android", writeRules]);
