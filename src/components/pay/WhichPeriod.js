import { useTranslation } from "react-i18next";
import { CircleHelp } from "../../assets/icons";
import { owingMeant } from "../../domain/payday/doubts";
import { formatDate, formatPeriod } from "../../helpers/format";
import Button from "../common/Button";
import Notice from "../common/Notice";

/** Asks what an amount typed into a running period is for. */
export default function WhichPeriod({ view, act }) {
  const { t } = useTranslation();
  const { period, account, otherMeant } = view;
  const owing = owingMeant(view);
  const question = `payments.which.${period.end < view.today ? "closedSince" : "question"}`;
  return (
    <Notice icon={CircleHelp} text={t(question, { date: formatDate(period.end) })}>
      {otherMeant && (
        <Button
          kind={otherMeant.hasRecords ? "filled" : "outlined"}
          label={t("payments.which.other", { period: formatPeriod(otherMeant.period) })}
          onPress={() => act.moveTo(otherMeant.period)}
        />
      )}
      {owing && (
        <Button
          kind={owing.owed === account.received ? "filled" : "outlined"}
          label={t("payments.which.rest", { period: formatPeriod(owing.period) })}
          onPress={() => act.makeUp(owing.period)}
        />
      )}
      {account.received > 0 && (
        <Button kind="outlined" label={t("payments.which.advance")} onPress={act.keepAsAdvance} />
      )}
      <Button kind="outlined" label={t("payments.which.own")} onPress={act.keepHere} />
    </Notice>
  );
}
