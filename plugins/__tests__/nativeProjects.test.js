import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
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

test("Android asks only for the network, the motor and the lock", () => {
  const manifest = read("android/app/src/main/AndroidManifest.xml");
  const asked = manifest
    .match(/<uses-permission[^>]*>/g)
    .filter((tag) => !tag.includes('tools:node="remove"'));
  expect(asked.map((tag) => tag.match(/permission\.(\w+)/)[1]).sort()).toEqual([
    "INTERNET",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
    "VIBRATE",
  ]);
});

test("Android drops the screen-capture library's right to her pictures, and keeps the one it needs", () => {
  const permissionsIn = (manifest, pattern) =>
    manifest.match(pattern).map((tag) => tag.match(/permission\.(\w+)/)[1]);
  const library = read("node_modules/expo-screen-capture/android/src/main/AndroidManifest.xml");
  const removed = permissionsIn(
    read("android/app/src/main/AndroidManifest.xml"),
    /<uses-permission[^>]*tools:node="remove"/g,
  );
  // From Android 14 the library registers for screenshots at launch, which throws without this.
  expect(
    permissionsIn(library, /<uses-permission[^>]*>/g).filter((name) => !removed.includes(name)),
  ).toEqual(["DETECT_SCREEN_CAPTURE"]);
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

test("iOS has its iCloud entitlement and asks only for Face ID, in both languages", () => {
  expect(read("ios/PayNote/PayNote.entitlements")).toMatch(
    /ubiquity-container-identifiers<\/key>\s*<array>\s*<string>iCloud\./,
  );
  const info = read("ios/PayNote/Info.plist");
  expect(info).not.toContain("LSApplicationQueriesSchemes");
  expect(info.match(/\w+UsageDescription/g)).toEqual(["NSFaceIDUsageDescription"]);
  expect(info).toContain("Face ID unlocks the app.");
  expect(read("ios/PayNote/Supporting/ja.lproj/InfoPlist.strings")).toMatch(
    /NSFaceIDUsageDescription"? = "アプリ/,
  );
});

test("iOS starts through a scene, and declares its encryption", () => {
  const info = read("ios/PayNote/Info.plist");
  expect(info).toMatch(/UIApplicationSceneManifest<[^]*<string>EXExpoAppSceneDelegate</);
  const delegate = read("ios/PayNote/AppDelegate.swift");
  expect(delegate).toContain("ExpoReactNativeFactoryProvider");
  expect(delegate).not.toContain("UIWindow(frame:");
  expect(info).toMatch(/ITSAppUsesNonExemptEncryption<\/key>\s*<false/);
});

test("both projects have a splash screen, dark in dark mode, and the package's version", () => {
  const splashColour = (values) =>
    read(`android/app/src/main/res/${values}/colors.xml`).match(
      /splashscreen_background">(#\w+)/,
    )[1];
  expect([splashColour("values"), splashColour("values-night")]).toEqual(["#F16733", "#151515"]);
  expect(read("android/app/src/main/java/com/example/paynote/MainActivity.kt")).toContain(
    "SplashScreenManager.registerOnActivity",
  );
  expect(
    existsSync(
      join(project, "ios/PayNote/Images.xcassets/SplashScreenLogo.imageset/dark_image.png"),
    ),
  ).toBe(true);

  const { version } = JSON.parse(read("package.json"));
  expect(read("android/app/build.gradle")).toContain(`versionName "${version}"`);
  expect(read("ios/PayNote/Info.plist")).toContain(`<string>${version}</string>`);
});
