import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChevronDown } from "../../assets/icons";
import { shopSoFar } from "../../domain/shop/form";
import { STARTING_POINTS, withStartingPoint } from "../../domain/shop/startingPoints";
import Button from "../common/Button";
import Card from "../common/Card";
import Choice from "../common/Choice";
import { FormText } from "../common/FormFields";
import EditableRules from "./EditableRules";
import PickGroup from "./PickGroup";
import ShopNameField from "./ShopNameField";

/** A name and a rate are enough. The rest appears when she asks for it, and then stays in sight. */
export default function NewShopFields({ onChange }) {
  const { t } = useTranslation();
  const shop = shopSoFar(useWatch());
  const { paidBy } = shop.terms.time;
  const [point, setPoint] = useState(null);
  const [wantsMore, setWantsMore] = useState(false);

  function startFrom(next) {
    onChange(withStartingPoint(shop, point, next));
    setPoint(next);
  }

  return (
    <>
      <Card>
        <ShopNameField name="name" label={t("shop.name")} />
        <FormText
          key={paidBy}
          name={`rate.${paidBy}`}
          kind="yen"
          label={t(`shop.rate.${paidBy}`)}
        />
        <Choice
          label={t("shop.startingPoint")}
          hint={t("shop.startingPointHint")}
          options={Object.keys(STARTING_POINTS)}
          labelOf={(key) => t(`shop.startingPoints.${key}`)}
          value={point}
          onChange={startFrom}
        />
      </Card>
      {point && (
        <PickGroup title={t("shop.suggested")} shop={shop} picks={STARTING_POINTS[point].picks} />
      )}
      {point || wantsMore ? (
        <EditableRules shop={shop} />
      ) : (
        <Button
          kind="quiet"
          icon={ChevronDown}
          label={t("shop.moreRules")}
          onPress={() => setWantsMore(true)}
        />
      )}
    </>
  );
}
