import { CloudStorage, CloudStorageScope } from "react-native-cloud-storage";
import { Refusal } from "../../domain/errors";
import { throughCache } from "./throughCache";

// The library moves bytes only between files, by plain path, and won't replace a local file.

const SCOPE = CloudStorageScope.Documents;
const DOWNLOAD_POLL_MS = 500;
const DOWNLOAD_POLLS = 60;

async function download(name) {
  if (await CloudStorage.exists(name, SCOPE)) return;
  await CloudStorage.triggerSync(name, SCOPE);
  for (let poll = 0; poll < DOWNLOAD_POLLS; poll++) {
    await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_POLL_MS));
    if (await CloudStorage.exists(name, SCOPE)) return;
  }
  throw new Refusal("cloudSlow");
}

/** The app's folder in iCloud Drive. docs/backup.md describes the interface. */
export const cloudFolder = {
  kind: "iCloud",
  connect: async () => true,
  reach: async () => ((await CloudStorage.isCloudAvailable()) ? "cloud" : "unavailable"),

  async list() {
    if (!(await CloudStorage.exists("", SCOPE))) return [];
    // A file that hasn't been downloaded is listed as its placeholder, ".name.icloud".
    const names = await CloudStorage.readdir("", SCOPE);
    return names.map((name) => name.replace(/^\.(.+)\.icloud$/, "$1"));
  },

  async open(name) {
    await download(name);
    const { size } = await CloudStorage.stat(name, SCOPE);
    const bytes = () =>
      throughCache(name, async (file, path) => {
        await CloudStorage.downloadFile(name, path, SCOPE);
        return file.bytes();
      });
    return { size, bytes };
  },

  // Only a copy into the phone's iCloud folder. iOS uploads it later, and the library can't tell.
  write: (name, bytes) =>
    throughCache(name, (file, path) => {
      file.write(bytes);
      return CloudStorage.uploadFile(name, path, { mimeType: "application/octet-stream" }, SCOPE);
    }),

  async remove(name) {
    for (const path of [name, `.${name}.icloud`]) {
      if (await CloudStorage.exists(path, SCOPE)) await CloudStorage.unlink(path, SCOPE);
    }
  },
};
