import { useRef } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Plus } from "../../assets/icons";
import { isPricedByTime } from "../../domain/shifts/itemRows";
import { backsToPrice } from "../../domain/shifts/visitItems";
import { DESIGNATIONS } from "../../domain/shifts/visitSchema";
import useVisitEditor from "../../hooks/today/useVisitEditor";
import BelowTheFold from "../common/BelowTheFold";
import Card from "../common/Card";
import EditorBody from "../common/EditorBody";
import { FormChoice, FormPicker, FormText, FormToggle } from "../common/FormFields";
import CustomerField from "./CustomerField";
import ItemFields from "./ItemFields";
import VisitNightCard from "./VisitNightCard";
import VisitPriceField from "./VisitPriceField";

export default function VisitForm({ visit }) {
  const { t } = useTranslation();
  const editor = useVisitEditor(visit);
  const { form, night } = editor;
  const [designation, douhan] = useWatch({
    control: form.control,
    name: ["designation", "douhan"],
  });
  const isDesignated = useRef(Boolean(visit.saved));
  const priced = backsToPrice(night.terms.backs, { designation, douhan });
  const timeSetsPrice = priced.some(isPricedByTime);
  const time = <FormPicker mode="time" name="clock" label={t("visit.time")} />;

  // A main designation lasts from visit to visit, so it is preset unless she has chosen already.
  function presetDesignation(customer) {
    if (isDesignated.current) return;
    form.setValue("designation", customer?.lastDesignation === "main" ? "main" : "none");
  }

  return (
    <EditorBody editor={editor}>
      <VisitNightCard
        night={night}
        nearDates={visit.nearDates}
        isNew={!visit.saved}
        onChange={editor.showNight}
      />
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
        {timeSetsPrice && time}
        {priced.map((back) => (
          <VisitPriceField key={back.id} back={back} night={night} />
        ))}
        <FormText
          name="sales"
          kind="yen"
          label={t("visit.sales")}
          placeholder="0"
          hint={t("visit.salesHint")}
        />
        <BelowTheFold>
          <ItemFields name="items" backs={night.terms.backs} designation={designation} />
        </BelowTheFold>
      </Card>
      <BelowTheFold>
        <Card>
          {!timeSetsPrice && time}
          <FormText isPrivate name="note" lines={2} label={t("visit.note")} />
        </Card>
      </BelowTheFold>
    </EditorBody>
  );
}
