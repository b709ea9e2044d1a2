import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";
import { documentApi } from "../../api/documentApi";
import { refusalText } from "../../helpers/errorText";
import useRecords from "../common/useRecords";
import useSlowAction from "../common/useSlowAction";

/** What she chooses for a document that starts as `date`'s period alone. */
export default function useDocument({ shopId, date }) {
  const [dates, setDates] = useState({ from: date, to: date });
  const [typedName, setName] = useState(null);
  const [ticked, setTicked] = useState([]);
  const [refusal, setRefusal] = useState(null);
  const query = useRecords({
    queryKey: ["documentOutline", shopId, dates],
    queryFn: () => documentApi.outline(shopId, dates),
    placeholderData: keepPreviousData,
  });
  const ownName = typedName ?? query.data?.ownName ?? "";

  const [print, isPrinting] = useSlowAction(
    () => {
      setRefusal(null);
      return documentApi.print(shopId, { ...dates, ownName, ticked });
    },
    { failure: "documentFailed", onRefusal: setRefusal },
  );
  const problem = refusal && refusalText(refusal);
  const isOfName = refusal?.field === "ownName";

  return {
    query,
    setDates,
    // One end takes the other along, so the range is never backwards.
    setFrom: (from) => setDates({ from, to: from > dates.to ? from : dates.to }),
    setTo: (to) => setDates({ from: to < dates.from ? to : dates.from, to }),
    name: { value: ownName, onChange: setName, error: isOfName ? problem : null },
    labels: { ticked, onChange: setTicked },
    problem: isOfName ? null : problem,
    print,
    isPrinting,
  };
}
