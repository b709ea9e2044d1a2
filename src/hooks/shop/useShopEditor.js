import { useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useDispatch } from "react-redux";
import { shopApi } from "../../api/shopApi";
import { businessDateOf } from "../../domain/calendar";
import { changesFor, NEW_SHOP, newShopForm, shopFormSchema } from "../../domain/shop/form";
import { contentOf } from "../../domain/shop/versions";
import { t } from "../../locales";
import { chooseShop } from "../../redux/slice/sessionSlice";
import { now } from "../../services/clock";
import useEditor from "../common/useEditor";
import useEditorRecord from "../common/useEditorRecord";
import useNewId from "../common/useNewId";
import useShops from "./useShops";
import useTermsChange from "./useTermsChange";

export const useShopForEditor = (shopId) =>
  useEditorRecord(() => (shopId ? shopApi.get(shopId) : null));

/** The page of a new shop, or of a `version` of `shop`. Its rules change together, on Save. */
export default function useShopEditor(shop, version) {
  const dispatch = useDispatch();
  const { shops } = useShops();
  const id = useNewId(shop?.id);
  const { propose, question } = useTermsChange(id);
  const saved = shop ? { ...contentOf(version), cutoffMinutes: shop.cutoffMinutes } : null;
  const [today] = useState(() => businessDateOf(now(), (shop ?? NEW_SHOP).cutoffMinutes));

  const editor = useEditor({
    schema: shopFormSchema(saved),
    defaultValues: saved ? { shop: saved } : newShopForm(),
    async save(values) {
      if (shop) return propose(version?.startsOn, values);
      await shopApi.create(id, values);
      // The shop is saved, so failing to remember it as the current one isn't a failed save.
      return dispatch(chooseShop(id)).catch(() => {});
    },
    remove: shop && !shop.hasRecords && shops.length > 1 ? () => shopApi.remove(id) : null,
    removeQuestion: { title: t("shop.deleteTitle") },
  });

  function change(edited) {
    for (const [name, value] of changesFor(editor.form.getValues(), edited))
      editor.form.setValue(name, value, { shouldDirty: true });
    editor.form.clearErrors();
  }

  // A rule's form hands the edited shop back in this route's params.
  const edited = useRoute().params?.edited;
  const takeBack = useEffectEvent(change);
  useEffect(() => void (edited && takeBack(edited)), [edited]);

  const sampleDate = version?.startsOn > today ? version?.startsOn : today;
  return { ...editor, change, question, sampleDate };
}
