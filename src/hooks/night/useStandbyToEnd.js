import { useEffect, useRef } from "react";
import { useFormContext } from "react-hook-form";
import { textUnlessZero } from "../../domain/input/typed";
import { endedAt } from "../../domain/shifts/times";

/** `standby` that was running at clock-out follows a corrected end, until she types its minutes. */
export default function useStandbyToEnd(name, shift, standby, end) {
  const { getValues, setValue } = useFormContext();
  const minutes = standby && end ? endedAt({ ...shift, ...standby }, end).standbyMinutes : null;
  const filled = useRef(textUnlessZero(shift?.standbyMinutes));
  useEffect(() => {
    if (minutes === null || getValues(name) !== filled.current) return;
    filled.current = textUnlessZero(minutes);
    setValue(name, filled.current);
  }, [minutes, name, getValues, setValue]);
}
