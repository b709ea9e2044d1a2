import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { versionEndAt } from "../../domain/shop/versions";
import { formatSpan } from "../../helpers/format";
import { waitingText } from "../../helpers/termsChangeWords";
import Button from "../common/Button";
import Notice from "../common/Notice";
import { Body } from "../common/Screen";
import Txt from "../common/Txt";
import ReadOnlyNotice from "./ReadOnlyNotice";
import RuleRows from "./RuleRows";
import ShopForm from "./ShopForm";

/** The version of `shop` that starts on `startsOn`, by default the one in force. */
export default function SavedShop({ shop, startsOn, readOnly }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const version = shop.versions.find((each) => each.startsOn === startsOn) ?? shop.inForce;
  const span = formatSpan(version.startsOn, versionEndAt(shop.versions, version.startsOn));
  const next = shop.versions.find((each) => each.startsOn > version.startsOn);
  const dates = shop.versions.length > 1 && (
    <Notice text={t("shop.termsFor", { span })}>
      {next && (
        <>
          <Txt variant="small">{waitingText(version, next)}</Txt>
          <Button
            kind="outlined"
            label={t("versions.openWaiting")}
            onPress={() =>
              navigation.replace("ShopEditor", { shopId: shop.id, startsOn: next?.startsOn })
            }
          />
        </>
      )}
    </Notice>
  );

  if (!readOnly) return <ShopForm shop={shop} version={version} intro={dates} />;
  return (
    <Body>
      <ReadOnlyNotice shopId={shop.id} />
      {dates}
      <RuleRows shop={{ ...version, cutoffMinutes: shop.cutoffMinutes }} />
    </Body>
  );
}
