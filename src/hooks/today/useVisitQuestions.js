import { formatDate, formatShiftTimes, formatTime } from "../../helpers/format";
import { t } from "../../locales";
import useConfirm from "../common/useConfirm";

function wordsFor({ kind, shift, at, date = shift.businessDate }) {
  const words = (key, values) => t(`visit.questions.${kind}.${key}`, values);
  const facts = {
    date: formatDate(date),
    times: shift && formatShiftTimes(shift),
    time: at && formatTime(at),
  };
  const values = at ? ["save"] : ["keepTotals", "changeTotals"];
  return {
    title: words("title"),
    message: words("message", facts),
    choices: values.map((value) => ({ value, label: words(value) })),
  };
}

/** Runs one of `visitApi`'s writes, asking her what it needs. Resolves to false if she backs out. */
export default function useVisitQuestions() {
  const confirm = useConfirm();
  return async (write) => {
    const answers = {};
    let question = await write(answers);
    while (question) {
      answers[question.kind] = await confirm(wordsFor(question));
      if (!answers[question.kind]) return false;
      question = await write(answers);
    }
    return true;
  };
}
