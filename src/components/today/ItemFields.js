import { Fragment } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { STANDARD_BACKS } from "../../domain/pay";
import { needsPrice } from "../../domain/shifts/forms";
import { backName } from "../../helpers/recordWords";
import { FormStepper, FormText } from "../common/FormFields";

/** Her own backs as steppers, further sets of the designation, and prices for percentages. */
export default function ItemFields({ backs }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const [items, designation, drinks] = useWatch({ name: ["items", "designation", "drinks"] });

  return items.map(({ backId, quantity, amount }, index) => {
    const back = backs.find(({ id }) => id === backId);
    const name = back ? backName(back) : t("visit.unknownItem");
    const isStandard = STANDARD_BACKS.includes(backId);
    const isCounted = quantity !== "0" || (backId === "drink" && drinks !== "0");
    const hasStepper = !isStandard || backId === designation || quantity !== "0";
    const hasPrice = amount !== "" || (isCounted && back && needsPrice(back));
    return (
      <Fragment key={index}>
        {hasStepper && (
          <FormStepper
            name={`items.${index}.quantity`}
            label={isStandard ? t("visit.extraSets", { name }) : name}
            onChange={(count) => count === "0" && setValue(`items.${index}.amount`, "")}
          />
        )}
        {hasPrice && (
          <FormText
            name={`items.${index}.amount`}
            kind="yen"
            label={t("visit.priceOf", { name })}
          />
        )}
      </Fragment>
    );
  });
}
