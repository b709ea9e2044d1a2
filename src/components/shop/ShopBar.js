import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Check, ChevronDown, Store } from "../../assets/icons";
import useShopChoice from "../../hooks/shop/useShopChoice";
import Chip from "../common/Chip";
import { MenuItem } from "../common/Menu";
import Sheet from "../common/Sheet";
import ReadOnlyNotice from "./ReadOnlyNotice";

/** Heads Today and Pay when she has several shops. */
export default function ShopBar({ shops, shop }) {
  const { t } = useTranslation();
  const { choose } = useShopChoice();
  const [isPicking, setPicking] = useState(false);

  function pick(shopId) {
    setPicking(false);
    choose(shopId);
  }

  return (
    <>
      <Chip
        icon={ChevronDown}
        label={shop.name}
        aria-label={t("shop.switch", { name: shop.name })}
        onPress={() => setPicking(true)}
      />
      {shop.readOnly && <ReadOnlyNotice shopId={shop.id} />}
      {isPicking && (
        <Sheet title={t("shop.pick")} onClose={() => setPicking(false)}>
          {shops.map(({ id, name, readOnly }) => (
            <MenuItem
              key={id}
              icon={id === shop.id ? Check : Store}
              label={name}
              hint={readOnly && t("pro.readOnly")}
              onPress={() => pick(id)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
