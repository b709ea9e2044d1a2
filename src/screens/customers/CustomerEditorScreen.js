import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Plus } from "../../assets/icons";
import { layout } from "../../assets/theme";
import Card from "../../components/common/Card";
import EditorBody from "../../components/common/EditorBody";
import { FormText, FormToggle } from "../../components/common/FormFields";
import Loaded from "../../components/common/Loaded";
import Screen from "../../components/common/Screen";
import useCustomerEditor, { useCustomerForEditor } from "../../hooks/customers/useCustomerEditor";

function ReadingFields() {
  const { t } = useTranslation();
  const hasReading = useWatch({ name: "reading" }).trim() !== "";
  return (
    <>
      <FormText
        isPrivate
        name="reading"
        label={t("customers.reading")}
        hint={t("customers.readingHint")}
      />
      {hasReading && (
        <FormToggle name="draftsUseReading" icon={Plus} label={t("customers.draftsUseReading")} />
      )}
    </>
  );
}

function CustomerForm({ saved }) {
  const { t } = useTranslation();
  return (
    <EditorBody editor={useCustomerEditor(saved)}>
      <Card>
        <FormText isPrivate name="name" label={t("customers.name")} />
        <ReadingFields />
        <View style={layout.wrap}>
          <FormText
            half
            name="month"
            kind="count"
            label={t("customers.birthMonth")}
            placeholder="1–12"
          />
          <FormText
            half
            name="day"
            kind="count"
            label={t("customers.birthDay")}
            placeholder="1–31"
          />
        </View>
        <FormText
          isPrivate
          name="memo"
          lines={5}
          label={t("customers.memo")}
          hint={t("customers.memoHint")}
        />
      </Card>
    </EditorBody>
  );
}

export default function CustomerEditorScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <Screen title={t(params.customerId ? "customers.edit" : "customers.add")}>
      <Loaded query={useCustomerForEditor(params.customerId)}>
        {(saved) => <CustomerForm saved={saved} />}
      </Loaded>
    </Screen>
  );
}
