import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ChevronDown } from "../../assets/icons";
import Chip from "../common/Chip";
import Choice from "../common/Choice";
import Labelled from "../common/Labelled";
import Sheet from "../common/Sheet";

/** A `Choice` with too many options for a short form: it shows hers, and the rest in a sheet. */
export default function SheetChoice({ onChange, ...choice }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { label, options, labelOf, value } = choice;
  const chosen = options.includes(value) ? labelOf(value) : t("rules.choose");

  function pick(option) {
    setOpen(false);
    onChange(option);
  }

  return (
    <Labelled label={label}>
      <Chip
        icon={ChevronDown}
        label={chosen}
        aria-label={t("formats.pair", { name: label, value: chosen })}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Choice hideLabel {...choice} onChange={pick} />
        </Sheet>
      )}
    </Labelled>
  );
}
