import { useTranslation } from "react-i18next";
import { Hint } from "../../components/common/Card";
import Loaded from "../../components/common/Loaded";
import Screen, { Body } from "../../components/common/Screen";
import ScopeSheet from "../../components/shop/ScopeSheet";
import VersionCard from "../../components/versions/VersionCard";
import { versionEndAt } from "../../domain/shop/versions";
import useVersions from "../../hooks/shop/useVersions";

export default function VersionsScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { shopId } = params;
  const { query, remove, question } = useVersions(shopId);

  const cardsOf = ({ versions, inForce }) =>
    versions.map((version, index) => (
      <VersionCard
        key={version.id}
        version={version}
        previous={versions[index - 1]}
        until={versionEndAt(versions, version.startsOn)}
        isInForce={version.id === inForce.id}
        onOpen={() => navigation.navigate("ShopEditor", { shopId, startsOn: version.startsOn })}
        onRemove={remove}
      />
    ));

  return (
    <Screen title={t("versions.title")}>
      <Body>
        <Hint>{t("versions.hint")}</Hint>
        <Loaded query={query}>{(shop) => cardsOf(shop).reverse()}</Loaded>
      </Body>
      {question && <ScopeSheet {...question} />}
    </Screen>
  );
}
