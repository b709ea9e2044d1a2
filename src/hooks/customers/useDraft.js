import { useState } from "react";
import { draftApi } from "../../api/draftApi";
import { calledName, hasHonorific } from "../../domain/customers/names";
import { insertSentence, removeSentence } from "../../domain/drafts";
import { refusalText } from "../../helpers/errorText";
import { t } from "../../locales";
import useAction from "../common/useAction";
import useAutosave from "../common/useAutosave";
import useConfirm from "../common/useConfirm";
import useEditorRecord from "../common/useEditorRecord";

export const useDraftsForEditor = (customerId) =>
  useEditorRecord(() => draftApi.forCustomer(customerId));

/** Each template keeps its own text, saved as she types, so switching never discards an edit. */
export default function useDraft({ customer, texts: saved }) {
  const confirm = useConfirm();
  const [template, setTemplate] = useState("thanks");
  const [texts, setTexts] = useState(saved);
  const [error, setError] = useState(null);
  const [added, setAdded] = useState(null);

  const called = calledName(customer);
  const name = hasHonorific(called) ? called : t("draft.addressee", { name: called });
  const fresh = t(`draft.texts.${template}`, { name });
  const text = texts[template] ?? fresh;
  const save = useAutosave(
    useAction(draftApi.save, { onRefusal: (refusal) => setError(refusalText(refusal)) }),
  );

  function change(next) {
    setTexts({ ...texts, [template]: next });
    setError(null);
    setAdded(null);
    save(template, { customerId: customer.id, template, text: next });
  }

  function insert(sentence) {
    change(insertSentence(text, sentence));
    setAdded(sentence);
  }

  const sentenceOf = (phrase) => t(`draft.mentions.${template}`, { phrase });
  const mentions = (phrase) => removeSentence(text, sentenceOf(phrase)) !== text;

  async function startOver() {
    const question = {
      title: t("draft.startOverTitle"),
      action: t("draft.startOver"),
      destructive: true,
    };
    if (await confirm(question)) change(fresh);
  }

  return {
    template,
    setTemplate(next) {
      setTemplate(next);
      setAdded(null);
    },
    text,
    change,
    error,
    insert,
    added,
    mentions,
    togglePhrase: (phrase) =>
      mentions(phrase)
        ? change(removeSentence(text, sentenceOf(phrase)))
        : insert(sentenceOf(phrase)),
    startOver: text === fresh ? null : startOver,
  };
}
