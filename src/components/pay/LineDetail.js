import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Wallet } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { slideRecords } from "../../domain/pay";
import { formatDuration, formatYen } from "../../helpers/format";
import { measureValue } from "../../helpers/measureWords";
import { shareWords } from "../../helpers/shareWords";
import { statementRows } from "../../helpers/statementRows";
import useOpen from "../../hooks/common/useOpen";
import useVeil from "../../hooks/common/useVeil";
import { Hint } from "../common/Card";
import Hero from "../common/Hero";
import List from "../common/List";
import { Caption } from "../common/Menu";
import Message from "../common/Message";
import Notice from "../common/Notice";
import StripedRow from "../common/StripedRow";

/** What each record's id stands for, and how it opens. A day opens by any record on it. */
function sourcesIn({ shifts, entries }) {
  const sources = new Map();
  for (const entry of entries) {
    for (const id of [entry.id, entry.date]) sources.set(id, { opens: "entry", source: entry });
  }
  for (const shift of shifts) {
    for (const id of [shift.id, shift.businessDate])
      sources.set(id, { opens: "shift", source: shift });
    for (const visit of shift.visits) sources.set(visit.id, { opens: "visit", source: visit });
  }
  return sources;
}

function RoundingNotice({ line, time }) {
  const { t } = useTranslation();
  return (
    <Notice
      text={t(time.roundClock ? "statement.clockRoundedOff" : "statement.roundedOff", {
        unit: time.roundingMinutes,
        time: formatDuration(line.roundedOffMinutes),
        amount: formatYen(line.roundedOffYen),
      })}
    />
  );
}

/** One figure of a statement: its arithmetic, and each record's share of it. */
export default function LineDetail({ view: { input, statement }, rowKey }) {
  const { t } = useTranslation();
  const open = useOpen();
  const veil = useVeil();
  const row = statementRows(statement).find(({ key }) => key === rowKey);
  if (!row) return <Message icon={Wallet} title={t("statement.lineGone")} />;

  const { title, formula, working, note, amount, line, isRate } = row;
  const { backs, time } = input.terms;
  const records = isRate ? slideRecords(input) : (line?.records ?? []);
  const sources = sourcesIn(input);

  function renderRecord({ item: record }) {
    const { opens, source } = sources.get(record.id);
    return (
      <StripedRow
        {...shareWords(record, source, { line, title, backs, veil })}
        figure={
          line ? formatYen(line.sign * record.amount) : measureValue(time.slideBy, record.value)
        }
        onPress={() => open[opens](source.id)}
      />
    );
  }

  const isSpread = line && (line.unit === "period" || records[0]?.type === "day");
  const header = (
    <View style={layout.stack}>
      <Hero icon={Wallet} label={title} figure={formatYen(amount)} below={working ?? formula} />
      {note && <Notice text={note} />}
      {line?.roundedOffMinutes > 0 && <RoundingNotice line={line} time={time} />}
      {isSpread && <Hint>{t("statement.records.spread")}</Hint>}
      {records.length > 0 && <Caption>{t("statement.behind")}</Caption>}
    </View>
  );
  return (
    <List
      data={records}
      keyExtractor={(record, index) => `${record.id}:${index}`}
      ListHeaderComponent={header}
      renderItem={renderRecord}
    />
  );
}
