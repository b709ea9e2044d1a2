import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banknote, CalendarDays, MessageCircle, Pencil, Trash2, Users } from "../../assets/icons";
import { layout } from "../../assets/theme";
import Button from "../../components/common/Button";
import Card from "../../components/common/Card";
import Hero from "../../components/common/Hero";
import Loaded from "../../components/common/Loaded";
import Screen, { Body } from "../../components/common/Screen";
import Tile from "../../components/common/Tile";
import Txt from "../../components/common/Txt";
import { formatBirthday, formatDate, formatNumber, formatYen } from "../../helpers/format";
import useVeil from "../../hooks/common/useVeil";
import useCustomer from "../../hooks/customers/useCustomer";

export default function CustomerScreen({ navigation: { navigate }, route: { params } }) {
  const { t } = useTranslation();
  const veil = useVeil();
  const { query, remove } = useCustomer(params.customerId);

  const details = ({ name, reading, birthday, memo, lastVisitOn, visitCount, totalSales }) => (
    <Body
      footer={
        <Button
          icon={MessageCircle}
          label={t("draft.title")}
          onPress={() => navigate("Draft", params)}
        />
      }
    >
      <Hero
        icon={Users}
        above={reading && veil(reading)}
        figure={veil(name)}
        below={birthday && t("customers.birthdayOn", { date: formatBirthday(birthday) })}
      />
      <View style={layout.wrap}>
        <Tile icon={Users} label={t("customers.visitCount")} value={formatNumber(visitCount)} />
        <Tile icon={Banknote} label={t("customers.totalSales")} value={formatYen(totalSales)} />
        <Tile
          icon={CalendarDays}
          label={t("customers.lastVisit")}
          value={lastVisitOn ? formatDate(lastVisitOn, "fullDate") : "–"}
        />
      </View>
      <Card title={t("customers.memo")} hint={memo === "" && t("customers.noMemo")}>
        {memo !== "" && <Txt selectable>{veil(memo)}</Txt>}
      </Card>
      <View style={layout.wrap}>
        <Button
          kind="outlined"
          icon={Pencil}
          label={t("common.edit")}
          onPress={() => navigate("CustomerEditor", params)}
          style={layout.half}
        />
        <Button
          kind="danger"
          icon={Trash2}
          label={t("common.delete")}
          onPress={remove}
          style={layout.half}
        />
      </View>
    </Body>
  );

  return (
    <Screen title={t("visit.customer")}>
      <Loaded query={query}>{details}</Loaded>
    </Screen>
  );
}
