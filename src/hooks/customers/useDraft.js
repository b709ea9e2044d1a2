import { useRef, useState } from "react";
import { draftApi } from "../../api/draftApi";
import { hasHonorific, insertSentence } from "../../domain/drafts";
import { refusalText } from "../../helpers/errorText";
import { t } from "../../locales";
import useAction from "../common/useAction";
import useAutosave from "../common/useAutosave";
import useConfirm from "../common/useConfirm";
import useEditorRecord from "../common/useEditorRecord";
import useSlowAction from "../common/useSlowAction";

export const useDraftsForEditor = (customerId) =>
  useEditorRecord(() => draftApi.forCustomer(customerId));

/** Each template keeps its own text, saved as she types, so switching never discards an edit. */
export default function useDraft({ customer, texts: saved }) {
  const confirm = useConfirm();
  const [template, setTemplate] = useState("thanks");
  const [texts, setTexts] = useState(saved);
  const [errors, setErrors] = useState({});
  // A reply can take 15 seconds, and must join the draft as it is by then.
  const latest = useRef(saved);

  const name = hasHonorific(customer.name)
    ? customer.name
    : t("draft.addressee", { name: customer.name });
  const fresh = t(`draft.texts.${template}`, { name });
  const showUnder = (field) => (refusal) => setErrors({ [field]: refusalText(refusal) });
  const save = useAutosave(useAction(draftApi.save, { onRefusal: showUnder("text") }));

  function change(text) {
    latest.current = { ...latest.current, [template]: text };
    setTexts(latest.current);
    setErrors({});
    save(template, { customerId: customer.id, template, text });
  }
  const insert = (sentence) => change(insertSentence(latest.current[template] ?? fresh, sentence));

  const [improve, isImproving] = useSlowAction(
    async (line) => {
      setErrors({});
      insert(await draftApi.improve(line));
      return true;
    },
    { onRefusal: showUnder("line") },
  );

  async function startOver() {
    const question = {
      title: t("draft.startOverTitle"),
      action: t("draft.startOver"),
      destructive: true,
    };
    if (await confirm(question)) change(fresh);
  }

  const text = texts[template] ?? fresh;
  return {
    template,
    setTemplate,
    text,
    change,
    errors,
    addPhrase: (phrase) => insert(t(`draft.mentions.${template}`, { phrase })),
    improve,
    isImproving,
    startOver: text === fresh ? null : startOver,
  };
}
