import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import useExtrasForm from "../../hooks/today/useExtrasForm";
import Button from "../common/Button";
import { Hint } from "../common/Card";
import { FormText } from "../common/FormFields";
import Notice from "../common/Notice";
import Sheet from "../common/Sheet";
import PerUseFields from "./PerUseFields";

export default function ExtrasSheet({ extras, onClose }) {
  const { t } = useTranslation();
  const { form, problem, submit } = useExtrasForm(extras, onClose);
  const isFilledIn = extras.uses.length > 0 || extras.advance > 0;
  return (
    <Sheet title={t("today.clockedOut")} onClose={onClose}>
      <FormProvider {...form}>
        <Hint>{t(isFilledIn ? "today.extrasFilledIn" : "today.extrasHint")}</Hint>
        <PerUseFields items={extras.items} inSheet />
        <FormText name="advance" kind="yen" inSheet label={t("today.advance")} />
        {problem && <Notice tone="danger" text={problem} />}
        <Button label={t("common.save")} onPress={submit} />
        <Button kind="quiet" label={t("today.noExtras")} onPress={onClose} />
      </FormProvider>
    </Sheet>
  );
}
