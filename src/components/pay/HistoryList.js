import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { HandCoins, History } from "../../assets/icons";
import { closingYearOf, totalOwed } from "../../domain/payday/account";
import { formatYen } from "../../helpers/format";
import Hero from "../common/Hero";
import List from "../common/List";
import { Caption } from "../common/Menu";
import Message from "../common/Message";
import Pager from "../common/Pager";
import AccountRow from "./AccountRow";

/** A year's periods, after any of other years that are still owed. */
export default function HistoryList({ history, onYear, onOpen }) {
  const { t } = useTranslation();
  const { year, years, periods, owing } = history;
  const otherYears = owing.filter(({ period }) => closingYearOf(period) !== year);
  const section = (key, caption, accounts) =>
    accounts.length === 0
      ? []
      : [{ key, caption }, ...accounts.map((account) => ({ key: account.period.start, account }))];
  const toYear = (other) => (other === undefined ? null : () => onYear(other));

  const header = (
    <View style={styles.header}>
      <Hero
        icon={HandCoins}
        label={t("owed.title")}
        figure={formatYen(totalOwed(owing))}
        below={
          owing.length > 0 ? t("history.owedIn", { count: owing.length }) : t("history.nothingOwed")
        }
      />
      {periods.length === 0 && (
        <Message icon={History} title={t("history.empty")} text={t("history.emptyHint")} />
      )}
    </View>
  );
  return (
    <>
      <Pager
        unit="year"
        label={t("formats.year", { year })}
        onPrevious={toYear(years.find((each) => each < year))}
        onNext={toYear(years.findLast((each) => each > year))}
      />
      <List
        key={year}
        data={[
          ...section("owed", t("history.otherYears"), otherYears),
          ...section("year", t("history.periods", { year }), periods),
        ]}
        getItemType={({ account }) => (account ? "account" : "caption")}
        renderItem={({ item: { account, caption } }) =>
          account ? (
            <AccountRow account={account} onPress={() => onOpen(account.period)} />
          ) : (
            <Caption>{caption}</Caption>
          )
        }
        ListHeaderComponent={header}
      />
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: 12, marginBottom: 12 } });
