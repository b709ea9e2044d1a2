import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const ROOT = join(__dirname, "../..");
let project;
const read = (path) => readFileSync(join(project, path), "utf8");

// Prebuild only writes text files, and needs neither platform's SDK.
beforeAll(() => {
  project = mkdtempSync(join(tmpdir(), "pay-note-native-"));
  for (const name of ["package.json", "app.json", "assets", "plugins"]) {
    cpSync(join(ROOT, name), join(project, name), { recursive: true });
  }
  symlinkSync(join(ROOT, "node_modules"), join(project, "node_modules"), "junction");
  execFileSync(process.execPath, ["node_modules/expo/bin/cli", "prebuild", "--no-install"], {
    cwd: project,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });
}, 300_000);

afterAll(() => rmSync(project, { recursive: true, force: true }));

test("Android asks only for the network and the motor, and can look for LINE", () => {
  const manifest = read("android/app/src/main/AndroidManifest.xml");
  const asked = manifest
    .match(/<uses-permission[^>]*>/g)
    .filter((tag) => !tag.includes('tools:node="remove"'));
  expect(asked.map((tag) => tag.match(/permission\.(\w+)/)[1]).sort()).toEqual([
    "INTERNET",
    "VIBRATE",
  ]);
  expect(manifest).toContain('<package android:name="jp.naver.line.android"/>');
});

test("Android's own backup leaves out only the secure store, so it includes the database", () => {
  const manifest = read("android/app/src/main/AndroidManifest.xml");
  expect(manifest).toContain('android:allowBackup="true"');
  for (const attribute of ["fullBackupContent", "dataExtractionRules"]) {
    const [, name] = manifest.match(new RegExp(`android:${attribute}="@xml/(\\w+)"`));
    const rules = read(`android/app/src/main/res/xml/${name}.xml`).match(
      /<(include|exclude)[^>]*>/g,
    );
    expect(
      rules.filter((rule) => !/^<exclude domain="sharedpref" path="SecureStore/.test(rule)),
    ).toEqual([]);
  }
});

test("iOS has its iCloud entitlement and its LINE query scheme, and asks for nothing", () => {
  expect(read("ios/PayNote/PayNote.entitlements")).toMatch(
    /ubiquity-container-identifiers<\/key>\s*<array>\s*<string>iCloud\./,
  );
  const info = read("ios/PayNote/Info.plist");
  expect(info).toMatch(/LSApplicationQueriesSchemes<\/key>\s*<array>\s*<string>line</);
  expect(info).not.toContain("UsageDescription");
});
