import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Card from "../../components/common/Card";
import EditorBody from "../../components/common/EditorBody";
import { FormChoice, FormPicker, FormText } from "../../components/common/FormFields";
import Loaded from "../../components/common/Loaded";
import Screen from "../../components/common/Screen";
import { ENTRY_KINDS } from "../../domain/shifts/schema";
import useEntryEditor, { useEntryForEditor } from "../../hooks/pay/useEntryEditor";

function EntryForm({ saved, place }) {
  const { t } = useTranslation();
  const editor = useEntryEditor(saved, place);
  const kind = useWatch({ control: editor.form.control, name: "kind" });
  return (
    <EditorBody editor={editor}>
      <Card>
        <FormChoice
          name="kind"
          label={t("entry.kind")}
          hint={t(`entry.hints.${kind}`)}
          options={ENTRY_KINDS}
          labelOf={(each) => t(`entry.kinds.${each}`)}
        />
        <FormText name="yen" kind="yen" label={t("common.amount")} />
        <FormPicker mode="date" name="date" label={t("shift.businessDay")} />
        <FormText name="label" label={t("entry.label")} hint={t("entry.labelHint")} />
      </Card>
    </EditorBody>
  );
}

export default function EntryEditorScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <Screen title={t("entry.title")}>
      <Loaded query={useEntryForEditor(params.entryId)}>
        {(saved) => <EntryForm saved={saved} place={params} />}
      </Loaded>
    </Screen>
  );
}
