import { Directory, File, Paths } from "expo-file-system";
import { deviceStore } from "../deviceStore";
import { throughCache } from "./throughCache";

const ON_THE_PHONE = /^content:\/\/com\.android\.(externalstorage|providers\.\w+)\.documents\//;
const OWN_FOLDER = "PayNote";
const isBackup = ([name]) => name.endsWith(".paynote");

// The store holds `folderUri`, the folder that she picked; `folderHome`, where backups go, with
// any that lie outside it; and `folderFiles`, the URIs of the files written or listed.
const knownFiles = async () => (await deviceStore.get("folderFiles")) ?? {};

/**
 * `[name, entry]` pairs. A cloud drive's URIs are opaque, so the names come from `info()`, which
 * holds the screen while it adds up everything beneath the folder. It is for the app's own folder,
 * and for the picked one only until that is found.
 */
function entriesOf(uri) {
  const directory = new Directory(uri);
  const entries = directory.list();
  // The phone's own storage has the path in each URI.
  const names = uri.startsWith("content://com.android.externalstorage.")
    ? entries.map((entry) => entry.name.split(":").at(-1))
    : directory.info().files;
  if (names.length !== entries.length) throw new Error("The folder changed while it was listed");
  return names.map((name, index) => [name, entries[index]]);
}

const backupsAmong = (entries) =>
  Object.fromEntries(entries.filter(isBackup).map(([name, file]) => [name, file.uri]));

/** `{ uri, outside }`. `uri` is null if the app's folder isn't there yet and `create` is false. */
async function findHome({ create }) {
  const saved = await deviceStore.get("folderHome");
  if (saved && new Directory(saved.uri).exists) return saved;

  const picked = await deviceStore.get("folderUri");
  const entries = entriesOf(picked);
  const own = entries.find(([name, entry]) => name === OWN_FOLDER && entry instanceof Directory);
  // She picked the app's folder itself, or the empty one that version 0.1.1 asked for.
  const home =
    entries.length > 0 && entries.every(isBackup)
      ? { uri: picked, outside: {} }
      : { uri: own?.[1].uri ?? null, outside: backupsAmong(entries) };
  if (!home.uri && create) home.uri = new Directory(picked).createDirectory(OWN_FOLDER).uri;
  if (home.uri) await deviceStore.set("folderHome", home);
  return home;
}

async function listFiles() {
  const { uri, outside } = await findHome({ create: false });
  const listed = {
    ...Object.fromEntries(Object.entries(outside).filter(([, file]) => new File(file).exists)),
    ...(uri && backupsAmong(entriesOf(uri))),
  };
  // A file that was just written may be listed late.
  await deviceStore.set("folderFiles", { ...(await knownFiles()), ...listed });
  return listed;
}

/** The app's own folder, inside one that she picks once. docs/backup.md describes the interface. */
export const cloudFolder = {
  kind: "folder",

  async connect() {
    try {
      const { uri } = await Directory.pickDirectoryAsync();
      for (const key of ["folderHome", "folderFiles"]) await deviceStore.set(key, null);
      await deviceStore.set("folderUri", uri);
      return true;
    } catch (error) {
      if (error.code === "ERR_PICKER_CANCELLED") return false;
      throw error;
    }
  },

  async reach() {
    const uri = await deviceStore.get("folderUri");
    if (!uri || !new Directory(uri).exists) return "unavailable";
    return ON_THE_PHONE.test(uri) ? "phone" : "cloud";
  },

  list: async () => Object.keys(await listFiles()),

  async open(name) {
    const uri = (await knownFiles())[name] ?? (await listFiles())[name];
    if (!uri) throw new Error(`${name} is not in the folder`);
    const source = new File(uri);
    // Its own `bytes` would wait for the drive on the thread that the secure store and the lock use.
    const bytes = () => throughCache(name, (file) => source.copy(file).then(() => file.bytes()));
    return { size: source.size, bytes };
  },

  // `write` would hold the screen until the drive answered. `move` copies on another thread.
  async write(name, bytes) {
    const { uri } = await findHome({ create: true });
    const file = new File(Paths.cache, name);
    file.write(bytes);
    await file.move(new Directory(uri)).catch((error) => {
      file.delete();
      throw error;
    });
    await deviceStore.set("folderFiles", { ...(await knownFiles()), [name]: file.uri });
  },

  async remove(name) {
    const uri = (await knownFiles())[name] ?? (await listFiles())[name];
    if (uri && new File(uri).exists) new File(uri).delete();
    const { [name]: _, ...others } = await knownFiles();
    await deviceStore.set("folderFiles", others);
  },
};
