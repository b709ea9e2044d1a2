import { getDocumentAsync } from "expo-document-picker";

const DOWNLOAD_START_MS = 60_000;

export async function shareFile(name, content, type) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  return true;
}

export async function pickFile() {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets) return null;
  const [{ file }] = assets;
  return { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
}
