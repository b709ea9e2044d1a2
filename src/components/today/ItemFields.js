import { Fragment } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { STANDARD_BACKS } from "../../domain/pay";
import { countOf, needsPrice } from "../../domain/shifts/visitForm";
import { backName } from "../../helpers/recordWords";
import { FormStepper, FormText } from "../common/FormFields";

/** A back's count. Its price goes with the last one, or it would still earn its percentage. */
export function CountStepper({ backId, ...props }) {
  const { getValues, setValue } = useFormContext();
  function dropPrice() {
    const { items, drinks } = getValues();
    items.forEach((item, index) => {
      if (item.backId === backId && countOf(item, drinks) === 0)
        setValue(`items.${index}.amount`, "");
    });
  }
  return <FormStepper {...props} onChange={dropPrice} />;
}

/** Her own backs as steppers, further sets of the designation, and prices for percentages. */
export default function ItemFields({ backs }) {
  const { t } = useTranslation();
  const [items, designation, drinks] = useWatch({ name: ["items", "designation", "drinks"] });

  return items.map((item, index) => {
    const { backId, quantity, amount } = item;
    const back = backs.find(({ id }) => id === backId);
    const name = back ? backName(back) : t("visit.unknownItem");
    const isStandard = STANDARD_BACKS.includes(backId);
    const isCounted = countOf(item, drinks) > 0;
    const hasStepper = !isStandard || backId === designation || quantity !== "0";
    const hasPrice = amount !== "" || (isCounted && back && needsPrice(back));
    return (
      <Fragment key={index}>
        {hasStepper && (
          <CountStepper
            backId={backId}
            name={`items.${index}.quantity`}
            label={isStandard ? t("visit.extraSets", { name }) : name}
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
