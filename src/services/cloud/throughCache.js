import { File, Paths } from "expo-file-system";

/** Gives `work(file, path)` a local file that isn't there yet, and removes it afterwards. */
export async function throughCache(name, work) {
  const file = new File(Paths.cache, `cloud-${name}`);
  if (file.exists) file.delete();
  try {
    return await work(file, decodeURIComponent(file.uri.replace("file://", "")));
  } finally {
    if (file.exists) file.delete();
  }
}
