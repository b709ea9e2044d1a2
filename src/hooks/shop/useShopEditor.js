import { useState } from "react";
import { useDispatch } from "react-redux";
import { shopApi } from "../../api/shopApi";
import { termsApi } from "../../api/termsApi";
import { blankForm, formOf, shopFormSchema } from "../../domain/shop/form";
import { t } from "../../locales";
import { chooseShop } from "../../redux/slice/sessionSlice";
import useEditor from "../common/useEditor";
import useEditorRecord from "../common/useEditorRecord";
import useNewId from "../common/useNewId";
import useShops from "./useShops";

export const useShopForEditor = (shopId) =>
  useEditorRecord(() => (shopId ? shopApi.get(shopId) : null));

/** A new shop, or the version of `shop` that starts on `startsOn` (by default the one in force). */
export default function useShopEditor(shop, startsOn) {
  const dispatch = useDispatch();
  const { shops } = useShops();
  const id = useNewId(shop?.id);
  const version =
    shop && (shop.versions.find((each) => each.startsOn === startsOn) ?? shop.inForce);
  const [scopeQuestion, setScopeQuestion] = useState(null);

  async function askScope(values) {
    const choices = shop.hasRecords ? await termsApi.choicesFor(id, version.startsOn, values) : [];
    if (choices.length === 0) return "correction";
    const scope = await new Promise((answer) => setScopeQuestion({ choices, answer }));
    setScopeQuestion(null);
    return scope;
  }

  const editor = useEditor({
    schema: shopFormSchema,
    defaultValues: shop ? formOf({ ...shop, ...version }) : blankForm(),
    async save(values) {
      if (!shop) {
        await shopApi.create(id, values);
        // The shop is saved, so failing to remember it as the current one isn't a failed save.
        return dispatch(chooseShop(id)).catch(() => {});
      }
      const scope = await askScope(values);
      return scope !== null && termsApi.save(id, version.startsOn, values, scope);
    },
    remove: shop && !shop.hasRecords && shops.length > 1 ? () => shopApi.remove(id) : null,
    removeQuestion: { title: t("shop.deleteTitle") },
  });
  return { ...editor, version, scopeQuestion };
}
