import { termsApi } from "../../api/termsApi";
import { effectsText } from "../../helpers/termsChangeWords";
import { t } from "../../locales";
import useConfirm from "../common/useConfirm";

/**
 * `carryOut(change, { ask, confirmation })` puts the change's questions to her through `ask`, says
 * what it would do to her records, and saves it. It gives that review, or null if she backs out.
 * Without a `confirmation`, a change that touches nothing she has logged or checked needs none.
 */
export default function useTermsReview(shopId) {
  const confirm = useConfirm();

  async function carryOut(change, options = {}, answers = {}) {
    const { ask, confirmation } = options;
    const { question, ...review } = await termsApi.review(shopId, change, answers);
    if (question) {
      const answer = await ask(question);
      return answer && carryOut(change, options, { ...answers, [question.key]: answer });
    }
    const message = [confirmation?.message, effectsText(review)].filter(Boolean).join("\n\n");
    const wording = { title: t("versions.review.title"), action: t("versions.review.action") };
    if (message && !(await confirm({ ...wording, ...confirmation, message }))) return null;
    await termsApi.apply(shopId, change, answers);
    return review;
  }
  return carryOut;
}
