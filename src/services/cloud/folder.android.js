import { Directory, File } from "expo-file-system";
import { deviceStore } from "../deviceStore";

const ON_THE_PHONE = /^content:\/\/com\.android\.(externalstorage|providers\.\w+)\.documents\//;

const folder = async () => new Directory(await deviceStore.get("folderUri"));

// A cloud drive's URIs are opaque and `File.name` is only the URI's last part, so the URI of each
// file written here is remembered. Only those files can be removed.
const written = async () => (await deviceStore.get("folderFiles")) ?? {};

// `info()` has the names and `list()` the URIs, from the same listing of the provider.
async function findListed(name) {
  const directory = await folder();
  const [names, files] = [directory.info().files, directory.list()];
  if (names.length !== files.length || !names.includes(name)) {
    throw new Error(`${name} is not in the folder as listed`);
  }
  return files[names.indexOf(name)];
}

/** A folder that she picks once. docs/backup.md describes the interface. */
export const cloudFolder = {
  kind: "folder",

  async connect() {
    try {
      await deviceStore.set("folderUri", (await Directory.pickDirectoryAsync()).uri);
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

  list: async () => (await folder()).info().files,

  async open(name) {
    const uri = (await written())[name];
    return uri ? new File(uri) : findListed(name);
  },

  async write(name, bytes) {
    const file = (await folder()).createFile(name, "application/octet-stream");
    await deviceStore.set("folderFiles", { ...(await written()), [name]: file.uri });
    file.write(bytes);
  },

  async remove(name) {
    const { [name]: uri, ...others } = await written();
    if (uri) new File(uri).delete();
    await deviceStore.set("folderFiles", others);
  },
};
