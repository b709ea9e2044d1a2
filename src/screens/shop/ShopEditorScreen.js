import { useTranslation } from "react-i18next";
import Loaded from "../../components/common/Loaded";
import Screen from "../../components/common/Screen";
import ShopForm from "../../components/shop/ShopForm";
import { useShopForEditor } from "../../hooks/shop/useShopEditor";

export default function ShopEditorScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <Screen title={t(params.shopId ? "shop.edit" : "shop.add")}>
      <Loaded query={useShopForEditor(params.shopId)}>
        {(shop) => <ShopForm shop={shop} startsOn={params.startsOn} />}
      </Loaded>
    </Screen>
  );
}
