import { copyText } from "./clipboard";

/** Desktop browsers have no share sheet, so there the text is copied for her to paste. */
export async function shareText(text) {
  if (!navigator.share) return copyText(text);
  await navigator.share({ text }).catch((error) => {
    if (error.name !== "AbortError") throw error;
  });
  return "shared";
}
