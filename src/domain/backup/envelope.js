import { sha256 } from "@noble/hashes/sha2.js";
import { concatBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { MAX_BACKUP_MEGABYTES } from "../../constants/limits.js";
import { Refusal } from "../errors.js";
import { FORMAT } from "./upgrades.js";

// The layout is in docs/backup.md. The header has a check of its own so that damage, a cut-off
// file, a wrong code and a newer format can each be told apart.

const MAGIC = utf8ToBytes("PAYNOTE\0");
const AT = { format: 8, length: 10, keyId: 14, check: 18, body: 22 };
const SEAL_BYTES = 12 + 16;

/** A plain loop, since a whole backup is compared and a callback for each byte is slow. */
export function sameBytes(a, b) {
  if (a.length !== b.length) return false;
  for (let i = 0; i < a.length; i++) if (a[i] !== b[i]) return false;
  return true;
}

const digest = (bytes) => sha256(bytes).subarray(0, 4);
const keyIdOf = (key) => digest(concatBytes(MAGIC, key));

export function checkSize(size) {
  if (size > MAX_BACKUP_MEGABYTES * 1024 * 1024) {
    throw new Refusal("backupTooLarge", { limit: MAX_BACKUP_MEGABYTES });
  }
}

export async function sealBackup(payload, key, cipher, format = FORMAT) {
  checkSize(AT.body + payload.length + SEAL_BYTES);
  const header = new Uint8Array(AT.body);
  const view = new DataView(header.buffer);
  header.set(MAGIC);
  view.setUint16(AT.format, format);
  view.setUint32(AT.length, payload.length + SEAL_BYTES);
  header.set(keyIdOf(key), AT.keyId);
  header.set(digest(header.subarray(0, AT.check)), AT.check);
  return concatBytes(header, await cipher.seal(payload, key, header));
}

/** Everything that can be checked without the recovery code. */
export function checkEnvelope(file) {
  checkSize(file.length);
  if (file.length === 0) throw new Refusal("backupEmpty");
  if (!sameBytes(file.subarray(0, MAGIC.length), MAGIC.subarray(0, file.length))) {
    throw new Refusal("notABackup");
  }
  if (file.length < AT.body) throw new Refusal("backupCutOff");
  if (!sameBytes(file.subarray(AT.check, AT.body), digest(file.subarray(0, AT.check)))) {
    throw new Refusal("backupDamaged");
  }
  const view = new DataView(file.buffer, file.byteOffset);
  if (view.getUint16(AT.format) > FORMAT) throw new Refusal("backupNewer");
  if (file.length < AT.body + view.getUint32(AT.length)) throw new Refusal("backupCutOff");
}

export const formatOf = (file) => new DataView(file.buffer, file.byteOffset).getUint16(AT.format);

export const opensWith = (file, key) => sameBytes(file.subarray(AT.keyId, AT.check), keyIdOf(key));

export async function unsealBackup(file, key, cipher) {
  checkEnvelope(file);
  if (!opensWith(file, key)) throw new Refusal("codeWrong", { field: "code" });
  try {
    return await cipher.unseal(file.slice(AT.body), key, file.slice(0, AT.body));
  } catch (cause) {
    throw new Refusal("backupDamaged", { cause });
  }
}
