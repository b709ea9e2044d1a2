// In place of expo-file-system, expo-document-picker, react-native-share and
// react-native-cloud-storage. Written from their source, so it shows our side only.

const OCTETS = "application/octet-stream";

/** `nodes` maps a URI to `{ name, parent, bytes }`, with no bytes for a folder. */
export const disk = {
  reset() {
    Object.assign(this, { nodes: new Map(), grants: new Set(), made: 0 });
    // What the pickers answer, what was shared, and the folders that `info()` added up.
    Object.assign(this, { picked: null, shares: true, shared: [], summed: [] });
    // iCloud's folder on this phone, by name, and the files that only its servers hold.
    Object.assign(this, { iCloud: new Map(), remote: new Map(), isListed: () => true });
  },

  /** A drive's URIs are opaque, and those of the phone's own storage hold the path. */
  add(parent, name, bytes) {
    const tree = parent.split("/document/")[0];
    const path = `${decodeURIComponent(parent.split("/").at(-1))}/${name}`;
    const id = tree.includes("externalstorage") ? path : `doc=${++this.made}`;
    const uri = `${tree}/document/${encodeURIComponent(id)}`;
    this.nodes.set(uri, { name, parent, bytes });
    return uri;
  },

  addDrive(uri = "content://drive/tree/root") {
    this.nodes.set(uri, { name: "Drive" });
    return (this.picked = uri);
  },

  childrenOf(parent) {
    return [...this.nodes].filter(([, node]) => node.parent === parent);
  },
};

class Entry {
  constructor(...parts) {
    this.uri = parts.join("/");
  }
  get key() {
    return this.uri.replace(/\/$/, "");
  }
  get name() {
    return decodeURIComponent(this.key).split("/").at(-1);
  }
  get exists() {
    const isGranted =
      this.uri.startsWith("file:") || disk.grants.has(this.key.split("/document/")[0]);
    return isGranted && disk.nodes.has(this.key);
  }
  get node() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return disk.nodes.get(this.key);
  }
}

export class File extends Entry {
  get size() {
    return this.node.bytes.length;
  }
  async bytes() {
    if (this.uri.startsWith("content:")) throw new Error("A drive would hold up every Expo module");
    return this.node.bytes;
  }
  async copy(file) {
    if (file.exists) throw new Error("Destination already exists");
    file.write(this.node.bytes);
  }
  write(bytes) {
    disk.nodes.set(this.key, { name: this.name, ...disk.nodes.get(this.key), bytes });
  }
  delete() {
    if (this.node) disk.nodes.delete(this.key);
  }
  async move(directory) {
    const { name, bytes } = this.node;
    const { uri } = directory.createFile(name, OCTETS);
    this.delete();
    this.uri = uri;
    this.write(bytes);
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (!disk.picked) throw Object.assign(new Error("Cancelled"), { code: "ERR_PICKER_CANCELLED" });
    disk.grants.add(disk.picked);
    return new Directory(`${disk.picked}/`);
  }
  get listed() {
    return this.node && disk.childrenOf(this.key).filter(([, { name }]) => disk.isListed(name));
  }
  list = () =>
    this.listed.map(([uri, { bytes }]) => (bytes ? new File(uri) : new Directory(`${uri}/`)));
  info() {
    disk.summed.push(this.node.name);
    return { files: this.listed.map(([, { name }]) => name) };
  }
  createFile = (name) => this.node && new File(disk.add(this.key, name, new Uint8Array()));
  createDirectory = (name) => this.node && new Directory(`${disk.add(this.key, name)}/`);
}

export const Paths = { cache: "file:///cache" };

export const getDocumentAsync = async () => ({ assets: disk.picked && [{ uri: disk.picked }] });

export default {
  async open({ url, failOnCancel }) {
    if (disk.shares) disk.shared.push(url);
    else if (failOnCancel !== false) throw new Error("User did not share");
    return { success: disk.shares };
  },
};

function inICloud(name) {
  if (!disk.iCloud.has(name)) throw new Error(`ERR_FILE_NOT_FOUND ${name}`);
  return disk.iCloud.get(name);
}

export const CloudStorageScope = { Documents: "documents" };
export const CloudStorage = {
  isCloudAvailable: async () => true,
  exists: async (name) => (name === "" ? disk.iCloud.size > 0 : disk.iCloud.has(name)),
  readdir: async () => [...disk.iCloud.keys()].filter(disk.isListed),
  stat: async (name) => ({ size: inICloud(name).length }),
  unlink: async (name) => inICloud(name) && disk.iCloud.delete(name),
  async triggerSync(name) {
    disk.iCloud.delete(`.${name}.icloud`);
    disk.iCloud.set(name, disk.remote.get(name));
  },
  uploadFile: async (name, path) => disk.iCloud.set(name, await new File(`file://${path}`).bytes()),
  async downloadFile(name, path) {
    if (new File(`file://${path}`).exists) throw new Error("ERR_FILE_EXISTS");
    new File(`file://${path}`).write(inICloud(name));
  },
};
