import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Check, ChevronDown, Lock, Store } from "../../assets/icons";
import { layout } from "../../assets/theme";
import useUpgrade from "../../hooks/settings/useUpgrade";
import useShopChoice from "../../hooks/shop/useShopChoice";
import Button from "../common/Button";
import Chip from "../common/Chip";
import { MenuItem } from "../common/Menu";
import Notice from "../common/Notice";
import Sheet from "../common/Sheet";

/** Heads Today and Pay when she has several shops. */
export default function ShopBar({ shops, shop }) {
  const { t } = useTranslation();
  const { choose, keepWritable } = useShopChoice();
  const { offerUpgrade } = useUpgrade();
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
      {shop.readOnly && (
        <Notice icon={Lock} text={t("errors.shopReadOnly")}>
          <View style={layout.wrap}>
            <Button
              kind="outlined"
              style={layout.grow}
              label={t("pro.keepThisShop")}
              onPress={() => keepWritable(shop.id)}
            />
            <Button
              kind="outlined"
              style={layout.grow}
              label={t("pro.get")}
              onPress={offerUpgrade}
            />
          </View>
        </Notice>
      )}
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
