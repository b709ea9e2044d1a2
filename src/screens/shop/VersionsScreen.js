import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Trash2 } from "../../assets/icons";
import { layout } from "../../assets/theme";
import Card, { Hint } from "../../components/common/Card";
import FigureRow from "../../components/common/FigureRow";
import IconButton from "../../components/common/IconButton";
import Loaded from "../../components/common/Loaded";
import Screen, { Body } from "../../components/common/Screen";
import { versionEndAt } from "../../domain/shop/versions";
import { formatSpan, formatYen, joinParts } from "../../helpers/format";
import useVersions from "../../hooks/shop/useVersions";

export default function VersionsScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { query, remove } = useVersions(params.shopId);

  const versionCard = ({ versions, inForce }, { id, startsOn, paySystem, cycle, terms }) => (
    <Card key={id}>
      <View style={layout.row}>
        <FigureRow
          style={layout.fill}
          title={formatSpan(startsOn, versionEndAt(versions, startsOn))}
          figure={id === inForce.id && t("versions.inForce")}
          tone="accent"
          details={[
            joinParts([
              t(`shop.systems.${paySystem}`),
              terms.time.baseRate > 0 && formatYen(terms.time.baseRate),
              t(`shop.periods.${cycle.type}`),
            ]),
          ]}
          onPress={() => navigation.navigate("ShopEditor", { shopId: params.shopId, startsOn })}
        />
        {id !== versions[0].id && (
          <IconButton
            icon={Trash2}
            size={20}
            tone="danger"
            label={t("versions.delete")}
            onPress={() => remove(startsOn)}
          />
        )}
      </View>
    </Card>
  );

  return (
    <Screen title={t("versions.title")}>
      <Body>
        <Hint>{t("versions.hint")}</Hint>
        <Loaded query={query}>
          {(shop) => shop.versions.map((version) => versionCard(shop, version)).reverse()}
        </Loaded>
      </Body>
    </Screen>
  );
}
