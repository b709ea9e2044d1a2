import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { layout } from "../../assets/theme";
import Button from "../common/Button";
import LeaveGuard from "../common/LeaveGuard";
import Notice from "../common/Notice";
import { Body } from "../common/Screen";

/** The night's fields, over a footer that can also go on to the next day. */
export default function NightFrame({ editor, summary, canGoOn, children }) {
  const { t } = useTranslation();
  const footer = (
    <>
      {editor.problem ? <Notice tone="danger" text={editor.problem} /> : summary}
      <View style={layout.wrap}>
        {canGoOn && (
          <Button
            kind="outlined"
            label={t("night.saveAndNext")}
            onPress={editor.submitAndGoOn}
            style={layout.grow}
          />
        )}
        <Button label={t("common.save")} onPress={editor.submit} style={layout.half} />
      </View>
    </>
  );
  return (
    <FormProvider {...editor.form}>
      <LeaveGuard editor={editor} />
      <Body footer={footer}>{children}</Body>
    </FormProvider>
  );
}
