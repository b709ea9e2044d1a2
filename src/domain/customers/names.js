// A customer's name inside her own writing: drafts and visit notes.

const HONORIFIC = "さん|さま|様|ちゃん|くん|君|社長|会長|専務|常務|部長|課長|院長|先生|先輩|殿";
// A particle, or the end of a word such as 今日, 21時 or 同伴.
const LEAD_IN = "[はのとがをにもでへ日夜週回度時伴名内]";
const SCRIPTS = ["A-Za-zÀ-ɏＡ-Ｚａ-ｚ0-9", "一-鿿々", "ァ-ヶー", "ぁ-ん"];

// An emoji may follow it: 田中さん💕.
const LAST_HONORIFIC = new RegExp(`(${HONORIFIC})[^${SCRIPTS.join("")}]*$`);

export const hasHonorific = (name) => LAST_HONORIFIC.test(name);
const withoutHonorific = (name) => name.replace(LAST_HONORIFIC, "");

const withoutNotes = (name) =>
  name.replace(/\s*[(（【[][^()（）【】[\]]*[)）】\]]/g, "").trim() || name;

/** The name that drafts use. What she put in brackets is a note to herself: 山本さん(IT). */
export const calledName = ({ name, reading, draftsUseReading }) =>
  draftsUseReading && reading ? reading : withoutNotes(name);

const scriptOf = (letter) => SCRIPTS.find((script) => new RegExp(`[${script}]`).test(letter));

/**
 * Japanese has no spaces, so a name ends where the script changes or an honorific starts: 金 isn't in
 * 金曜日, nor 久保 in 大久保さん. It may also follow a lead-in: 今日田中さんと.
 */
function asWholeWord(name) {
  const [first, last] = [scriptOf(name[0]), scriptOf(name.at(-1))];
  const spelt = name.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");
  const before = first ? `(?<=^|[^${first}]|${LEAD_IN})` : "";
  const after = last && !hasHonorific(name) ? `(?=${HONORIFIC}|[^${last}]|$)` : "";
  return before + spelt + after;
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

/** What every spelling of a customer's name starts with: each name's first word, with no honorific. */
export const stemsOf = ({ name, reading }) =>
  [withoutNotes(name), reading ?? ""]
    .map((each) => withoutHonorific(each.split(/\s/)[0]))
    .filter(Boolean);

const honoured = (stem) => HONORIFIC.split("|").map((honorific) => stem + honorific);

/** The ways that she may have written it. A stem alone may be any word: ドンペリ社長's isn't him. */
const spellingsOf = (customer) =>
  [
    customer.name,
    withoutNotes(customer.name),
    customer.reading,
    ...stemsOf(customer).flatMap(honoured),
  ].filter(Boolean);

/** `erase(text)` takes out a customer's name, but not where it may mean one of the `others`. */
export function nameEraser(customer, others) {
  // 田中さん may be 田中太郎.
  const shared = stemsOf(customer).filter((stem) =>
    others.some(({ name }) => name.startsWith(stem)),
  );
  const theirs = new Set(
    [...others.flatMap(spellingsOf), ...shared.flatMap(honoured)].map((name) => name.toLowerCase()),
  );
  const mine = spellingsOf(customer).map((name) => name.toLowerCase());
  const longer = [...theirs].filter((name) => mine.some((own) => name.includes(own)));
  const pattern = new RegExp(anyOf([...mine, ...longer]), "gi");
  return (text) => text.replace(pattern, (name) => (theirs.has(name.toLowerCase()) ? name : "…"));
}
