import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import useShopEditor from "../../hooks/shop/useShopEditor";
import EditorBody from "../common/EditorBody";
import EditableRules from "./EditableRules";
import NewShopFields from "./NewShopFields";
import SampleNight from "./SampleNight";
import ScopeSheet from "./ScopeSheet";

/** The page of a new shop, or of a `version` of `shop`. */
export default function ShopForm({ shop, version, intro }) {
  const { t } = useTranslation();
  const editor = useShopEditor(shop, version);
  const { change, question, sampleDate } = editor;
  const { field } = useController({ control: editor.form.control, name: "shop" });

  return (
    <EditorBody
      editor={editor}
      summary={<SampleNight date={sampleDate} isSaved={Boolean(shop)} />}
      removeLabel={t("shop.delete")}
    >
      {intro}
      {shop ? <EditableRules shop={field.value} /> : <NewShopFields onChange={change} />}
      {question && <ScopeSheet {...question} />}
    </EditorBody>
  );
}
