// A customer's name inside her own writing: drafts and visit notes.

const HONORIFIC = "さん|さま|様|ちゃん|くん|君|社長|会長|部長|先生|殿";
const SCRIPTS = ["A-Za-zÀ-ɏＡ-Ｚａ-ｚ0-9", "一-鿿々", "ァ-ヶー", "ぁ-ん"];

const LAST_HONORIFIC = new RegExp(`(${HONORIFIC})$`);

export const hasHonorific = (name) => LAST_HONORIFIC.test(name);
const withoutHonorific = (name) => name.replace(LAST_HONORIFIC, "");

const withoutNotes = (name) =>
  name.replace(/\s*[(（【[][^()（）【】[\]]*[)）】\]]/g, "").trim() || name;

/** The name that drafts use. What she put in brackets is a note to herself: 山本さん(IT). */
export const calledName = ({ name, reading, draftsUseReading }) =>
  draftsUseReading && reading ? reading : withoutNotes(name);

const scriptOf = (letter) => SCRIPTS.find((script) => new RegExp(`[${script}]`).test(letter));

/**
 * Japanese has no spaces, so a name ends where the script changes: 金 isn't in 金曜日. One of two
 * letters or more is also whole before an honorific, whatever leads up to it: 今日田中さんと.
 */
function asWholeWord(name) {
  const [first, last] = [scriptOf(name[0]), scriptOf(name.at(-1))];
  const spelt = name.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");
  const honoured = hasHonorific(name) ? "" : `(?=${HONORIFIC})`;
  const before = first ? `(?<![${first}])` : "";
  const after = last && honoured ? `(?=${HONORIFIC}|[^${last}]|$)` : "";
  return before + spelt + after + (withoutHonorific(name).length > 1 ? `|${spelt}${honoured}` : "");
}

const anyOf = (names) =>
  [...new Set(names.filter(Boolean))]
    .sort((a, b) => b.length - a.length)
    .map(asWholeWord)
    .join("|");

/** A draft to the customer `before`, addressed to them as they are `after`, and as politely. */
export function renamedIn(text, before, after) {
  const [was, now] = [calledName(before), calledName(after)];
  if (was === now) return text;
  const names = anyOf([was, before.draftsUseReading && before.reading ? null : before.name]);
  return text.replace(new RegExp(`(${names})(${HONORIFIC})?`, "g"), (_, name, honorific) => {
    if (hasHonorific(now)) return now;
    return now + (honorific ?? (hasHonorific(name) ? "さん" : ""));
  });
}

/** The ways that she may have written a customer's name. */
export const spellingsOf = ({ name, reading }) =>
  [name, withoutNotes(name), withoutHonorific(withoutNotes(name)), reading].filter(Boolean);

export const withoutNames = (text, names) => text.replace(new RegExp(anyOf(names), "gi"), "…");
