import { termsApi } from "../../api/termsApi";
import { toast } from "../../helpers/toast";
import { t } from "../../locales";
import useAction from "../common/useAction";

export default function useAdoptCause(shopId, date) {
  return useAction(async (cause) => {
    await termsApi.adoptCause(shopId, date, cause);
    toast(t("causes.adopted"));
  });
}
