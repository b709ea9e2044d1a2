import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { Plus } from "../../assets/icons";
import { DESIGNATIONS } from "../../domain/shifts/visitSchema";
import { formatDate } from "../../helpers/format";
import useVisitEditor from "../../hooks/today/useVisitEditor";
import Card from "../common/Card";
import EditorBody from "../common/EditorBody";
import { FormChoice, FormPicker, FormText, FormToggle } from "../common/FormFields";
import Notice from "../common/Notice";
import CustomerField from "./CustomerField";
import ItemFields, { CountStepper } from "./ItemFields";

export default function VisitForm({ place, visit }) {
  const { t } = useTranslation();
  const editor = useVisitEditor(place, visit);
  const isDesignated = useRef(Boolean(visit.saved));

  // A main designation lasts from visit to visit, so it is preset unless she has chosen already.
  function presetDesignation(customer) {
    if (isDesignated.current) return;
    editor.form.setValue("designation", customer?.lastDesignation === "main" ? "main" : "none");
  }

  return (
    <EditorBody editor={editor}>
      {visit.opensShift && <Notice text={t("visit.opensShift")} />}
      <Card>
        <CustomerField
          recent={visit.recentCustomers}
          deleted={visit.customer?.deleted}
          onPick={presetDesignation}
        />
        <FormChoice
          name="designation"
          label={t("visit.designation")}
          options={DESIGNATIONS}
          labelOf={(each) => t(`visit.designations.${each}`)}
          onChange={() => (isDesignated.current = true)}
        />
        <FormToggle name="douhan" icon={Plus} label={t("backs.douhan")} />
        <FormText
          name="sales"
          kind="yen"
          label={t("visit.sales")}
          placeholder="0"
          hint={t("visit.salesHint")}
        />
        <CountStepper backId="drink" name="drinks" label={t("backs.drink")} />

        <ItemFields backs={visit.backs} />
      </Card>

      <Card>
        <FormPicker
          mode="time"
          name="clock"
          label={t("visit.time")}
          hint={t("today.businessDay", { date: formatDate(visit.date) })}
        />
        <FormText name="note" lines={2} label={t("visit.note")} />
      </Card>
    </EditorBody>
  );
}
