import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { step } from "./device";

/** A folder on disk in place of her cloud, with a switch for each way that one fails. */
export const cloud = {
  path: null,
  reset() {
    this.dispose();
    const path = mkdtempSync(join(tmpdir(), "pay-note-cloud-"));
    Object.assign(this, { path, reach: "cloud", listsNothing: false, spoil: (bytes) => bytes });
    // A write goes ahead once this resolves.
    this.beforeWrite = async () => {};
  },
  dispose() {
    if (this.path) rmSync(this.path, { recursive: true, force: true });
  },
  /** Every file's bytes, by name. */
  contents() {
    return Object.fromEntries(
      readdirSync(this.path).map((name) => [name, readFileSync(join(this.path, name))]),
    );
  },
};

export const cloudFolder = {
  kind: "folder",
  connect: async () => true,
  reach: async () => cloud.reach,
  async list() {
    step("cloud list");
    return cloud.listsNothing ? [] : readdirSync(cloud.path);
  },
  async open(name) {
    step("cloud open");
    const path = join(cloud.path, name);
    return { size: statSync(path).size, bytes: async () => new Uint8Array(readFileSync(path)) };
  },
  async write(name, bytes) {
    step("cloud write");
    await cloud.beforeWrite();
    writeFileSync(join(cloud.path, name), cloud.spoil(bytes), { flag: "wx" });
  },
  async remove(name) {
    step("cloud remove");
    rmSync(join(cloud.path, name), { force: true });
  },
};
