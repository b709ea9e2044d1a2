import { useLayoutEffect, useRef, useState } from "react";
import { draftApi } from "../../api/draftApi";
import { refusalText } from "../../helpers/errorText";
import useSlowAction from "../common/useSlowAction";

/**
 * Her line, and its polishing. A reply can take 15 seconds. It joins `draft` by itself only if
 * that is as she left it; otherwise it waits for her tap, and once she has gone it is dropped.
 */
export default function useImprove(draft) {
  const [line, setLine] = useState("");
  const [error, setError] = useState(null);
  const [reply, setReply] = useState(null);
  const onScreen = useRef(null);
  useLayoutEffect(() => {
    onScreen.current = draft;
    return () => void (onScreen.current = null);
  });

  const [improve, isImproving] = useSlowAction(
    async () => {
      setError(null);
      setReply(null);
      const polished = await draftApi.improve(line);
      const now = onScreen.current;
      if (!now) return;
      const isWaiting = now.template !== draft.template || now.text !== draft.text;
      if (!isWaiting) now.insert(polished.text);
      setReply({ ...polished, isWaiting });
      // What was cut off is only in her own line, so that stays.
      if (!polished.isCut) setLine((current) => (current === line ? "" : current));
    },
    { onRefusal: (refusal) => setError(refusalText(refusal)) },
  );

  function addWaiting() {
    draft.insert(reply?.text);
    setReply({ ...reply, isWaiting: false });
  }

  return { line, setLine, error, improve, isImproving, reply, addWaiting };
}
