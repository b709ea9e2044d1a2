import { useRoute } from "@react-navigation/native";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TriangleAlert } from "../../assets/icons";
import { isSameName } from "../../domain/shop/sameNames";
import useShops from "../../hooks/shop/useShops";
import { FormText } from "../common/FormFields";
import Notice from "../common/Notice";

/** The shop's name, with a warning if another of her shops has it. */
export default function ShopNameField({ name, label }) {
  const { t } = useTranslation();
  const ownId = useRoute().params?.shopId;
  const typed = useWatch({ name });
  // As they were when the form opened, so that a shop just saved isn't its own namesake.
  const [shops] = useState(useShops().shops);
  const isTaken = shops.some(({ id, givenName }) => id !== ownId && isSameName(givenName, typed));
  return (
    <>
      <FormText name={name} label={label} />
      {isTaken && <Notice icon={TriangleAlert} text={t("shop.sameName")} />}
    </>
  );
}
