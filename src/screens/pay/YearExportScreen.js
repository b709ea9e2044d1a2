import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Download } from "../../assets/icons";
import { layout } from "../../assets/theme";
import Button from "../../components/common/Button";
import { Hint } from "../../components/common/Card";
import Chip from "../../components/common/Chip";
import Loaded from "../../components/common/Loaded";
import Screen, { Body } from "../../components/common/Screen";
import YearPager from "../../components/common/YearPager";
import YearTotals from "../../components/pay/YearTotals";
import useThisYear from "../../hooks/pay/useThisYear";
import useYearExport from "../../hooks/pay/useYearExport";
import useShops from "../../hooks/shop/useShops";

export default function YearExportScreen() {
  const { t } = useTranslation();
  const { shops } = useShops();
  const [year, setYear] = useState(useThisYear());
  const [leftOut, setLeftOut] = useState({});
  const shopIds = shops.map(({ id }) => id).filter((id) => !leftOut[id]);
  const { query, shareCsv, isSharing } = useYearExport(year, shopIds);

  const footer = (
    <Button
      icon={Download}
      label={t("export.csv")}
      disabled={isSharing || !query.data?.total.periods}
      onPress={shareCsv}
    />
  );
  return (
    <Screen title={t("export.title")}>
      <Body footer={footer}>
        <YearPager year={year} onChange={setYear} />
        {shops.length > 1 && (
          <View style={layout.wrap}>
            {shops.map(({ id, name }) => (
              <Chip
                key={id}
                role="checkbox"
                label={name}
                checked={!leftOut[id]}
                onPress={() => setLeftOut({ ...leftOut, [id]: !leftOut[id] })}
              />
            ))}
          </View>
        )}
        <Loaded query={query}>{(summary) => <YearTotals summary={summary} />}</Loaded>
        <Hint>{t("export.closingYear")}</Hint>
      </Body>
    </Screen>
  );
}
