const { mkdirSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

// With no <include>, Android backs up everything else, the database among it. The secure store's
// key can't leave the phone, so its file would be unreadable on another.
const EXCLUDE = ["SecureStore", "SecureStore.xml"]
  .map((path) => `<exclude domain="sharedpref" path="${path}" />`)
  .join("");

const RULES = {
  backup_rules: `<full-backup-content>${EXCLUDE}</full-backup-content>`,
  data_extraction_rules:
    `<data-extraction-rules><cloud-backup>${EXCLUDE}</cloud-backup>` +
    `<device-transfer>${EXCLUDE}</device-transfer></data-extraction-rules>`,
};

const withRuleFiles = (config) =>
  withDangerousMod(config, [
    "android",
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
      mkdirSync(folder, { recursive: true });
      for (const [name, xml] of Object.entries(RULES)) {
        writeFileSync(
          join(folder, `${name}.xml`),
          `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
        );
      }
      return mod;
    },
  ]);

/** Android's own backup rules. */
module.exports = (config) =>
  withAndroidManifest(withRuleFiles(config), (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      "android:fullBackupContent": "@xml/backup_rules",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
    return mod;
  });
