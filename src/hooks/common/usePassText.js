import { toast } from "../../helpers/toast";
import { t } from "../../locales";
import { copyText } from "../../services/clipboard";
import { shareText } from "../../services/passText";
import useAction from "./useAction";

export default function usePassText() {
  const pass = useAction(
    async (how, text) => (await how(text)) === "copied" && toast(t("common.copied")),
    { failure: "shareFailed" },
  );
  return {
    copy: (text) => pass(copyText, text),
    share: (text) => pass(shareText, text),
  };
}
