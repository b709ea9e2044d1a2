import { useEffect, useState } from "react";
import { onErrorReported, readErrorLog } from "../../services/errorLog";
import usePassText from "../common/usePassText";

export default function useErrorLog() {
  const pass = usePassText();
  const [entries, setEntries] = useState([]);
  useEffect(() => {
    // A log that can't be read is shown as empty: reporting that would only come back here.
    const read = () => readErrorLog().then(setEntries, () => {});
    read();
    return onErrorReported(read);
  }, []);
  return { count: entries.length, copy: () => pass.copy(entries.join("\n\n")) };
}
