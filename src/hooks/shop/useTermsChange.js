import { useState } from "react";
import { termsApi } from "../../api/termsApi";
import { formatDate } from "../../helpers/format";
import { t } from "../../locales";
import useTermsReview from "./useTermsReview";

/** Edits and deletes versions of a shop's terms. `question` is for a ScopeSheet to show. */
export default function useTermsChange(shopId) {
  const carryOut = useTermsReview(shopId);
  const [question, setQuestion] = useState(null);

  async function ask(asked) {
    const given = await new Promise((answer) => setQuestion({ question: asked, answer }));
    setQuestion(null);
    return given;
  }

  /** Saves `input` as an edit of the version that starts on `startsOn`. False if she backs out. */
  async function propose(startsOn, input) {
    const choices = await termsApi.choicesFor(shopId, startsOn, input);
    const scope = choices ? await ask({ kind: "scope", ...choices }) : "correction";
    return Boolean(scope && (await carryOut({ kind: "edit", startsOn, input, scope }, { ask })));
  }

  function remove(startsOn) {
    const confirmation = {
      title: t("versions.deleteTitle"),
      message: t("versions.deleteMessage", { date: formatDate(startsOn, "fullDate") }),
      action: t("common.delete"),
      destructive: true,
    };
    return carryOut({ kind: "removal", startsOn }, { ask, confirmation });
  }

  return { propose, remove, question };
}
