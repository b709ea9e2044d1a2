import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Wallet } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { paidMinutesOf } from "../../domain/pay";
import { formatDate, formatDuration, formatShiftTimes, formatYen } from "../../helpers/format";
import { entryName, shiftNotes } from "../../helpers/recordWords";
import { statementRows } from "../../helpers/statementRows";
import useOpen from "../../hooks/common/useOpen";
import Hero from "../common/Hero";
import List from "../common/List";
import { Caption } from "../common/Menu";
import Message from "../common/Message";
import Notice from "../common/Notice";
import StripedRow from "../common/StripedRow";
import { visitRowProps } from "../today/VisitRow";

/** `{ key, row }` for each record. `row()` words it, which only those on screen need. */
function recordsBehind(line, input, open) {
  const { unit, deductionId } = line;
  const ids = new Set(line.records?.map(({ id }) => id));
  const listed = (kind, records, rowOf) =>
    records
      .filter(({ id }) => ids.has(id))
      .map((record) => ({
        key: `${kind}:${record.id}`,
        row: () => ({ ...rowOf(record), onPress: () => open[kind](record.id) }),
      }));

  function shiftFigure(shift) {
    const ownPrice = shift.uses.find((use) => use.deductionId === deductionId)?.yen ?? null;
    if (ownPrice !== null) return formatYen(ownPrice);
    return unit === "minute" && formatDuration(paidMinutesOf(shift, input.terms.time));
  }

  return [
    ...listed("shift", input.shifts, (shift) => ({
      title: formatDate(shift.businessDate),
      details: [formatShiftTimes(shift), shiftNotes(shift)],
      figure: shiftFigure(shift),
    })),
    ...input.shifts.flatMap((shift) =>
      listed("visit", shift.visits, (visit) =>
        visitRowProps(visit, input.terms.backs, formatDate(shift.businessDate)),
      ),
    ),
    ...listed("entry", input.entries, (entry) => ({
      title: entryName(entry),
      details: [formatDate(entry.date)],
      figure: formatYen(entry.yen),
    })),
  ];
}

/** One figure of a statement: its arithmetic, and the records behind it. */
export default function LineDetail({ view, rowKey }) {
  const { t } = useTranslation();
  const open = useOpen();
  const row = statementRows(view.statement).find(({ key }) => key === rowKey);
  if (!row) return <Message icon={Wallet} title={t("statement.lineGone")} />;

  const { title, sum, working, note, amount, line = {} } = row;
  const records = recordsBehind(line, view.input, open);
  const header = (
    <View style={layout.stack}>
      <Hero icon={Wallet} label={title} figure={formatYen(amount)} below={working ?? sum} />
      {note && <Notice text={note} />}
      {line.roundedOffMinutes > 0 && (
        <Notice
          text={t("statement.roundedOff", {
            unit: view.input.terms.time.roundingMinutes,
            time: formatDuration(line.roundedOffMinutes),
            amount: formatYen(line.roundedOffYen),
          })}
        />
      )}
      {records.length > 0 && <Caption>{t("statement.behind")}</Caption>}
    </View>
  );
  return (
    <List
      data={records}
      ListHeaderComponent={header}
      renderItem={({ item }) => <StripedRow {...item.row()} />}
    />
  );
}
