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
import useVeiledView from "../../hooks/pay/useVeiledView";
import { Hint } from "../common/Card";
import Hero from "../common/Hero";
import List from "../common/List";
import { Caption } from "../common/Menu";
import Message from "../common/Message";
import Notice from "../common/Notice";
import StripedRow from "../common/StripedRow";

const byId = (records) => new Map(records.map((record) => [record.id, record]));

/** Finds what a record stands for, and how it opens. A day opens by any record on it. */
function finderIn({ shifts, entries }) {
  const sources = {
    shift: byId(shifts),
    visit: byId(shifts.flatMap((shift) => shift.visits)),
    entry: byId(entries),
  };
  return ({ type, id, date }) => {
    if (type !== "day") {
      const opens = type === "totals" ? "shift" : type;
      return { opens, source: sources[opens].get(id) };
    }
    const shift = shifts.find((each) => each.businessDate === date);
    return shift
      ? { opens: "shift", source: shift }
      : { opens: "entry", source: entries.find((each) => each.date === date) };
  };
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
export default function LineDetail({ view, rowKey }) {
  const { input, statement } = useVeiledView(view);
  const { t } = useTranslation();
  const open = useOpen();
  const veil = useVeil();
  const row = statementRows(statement).find(({ key }) => key === rowKey);
  if (!row) return <Message icon={Wallet} title={t("statement.lineGone")} />;

  const { title, formula, working, note, amount, line, isRate } = row;
  const { backs, time } = input.terms;
  const records = isRate ? slideRecords(input) : (line?.records ?? []);
  const find = finderIn(input);

  function renderRecord({ item: record }) {
    const { opens, source } = find(record);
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
