import { spanText } from "../../helpers/termsChangeWords";
import { toast } from "../../helpers/toast";
import { t } from "../../locales";
import useAction from "../common/useAction";
import useTermsReview from "../shop/useTermsReview";

/** Makes a cause her own setting, from `date`'s period on. */
export default function useAdoptCause(shopId, date) {
  const carryOut = useTermsReview(shopId);
  return useAction(async (cause) => {
    const done = await carryOut({ kind: "cause", date, cause });
    if (done?.span) toast(t("versions.adopted", { span: spanText(done.span) }));
  });
}
