import { useState } from "react";
import { z } from "zod";
import { paymentApi } from "../../api/paymentApi";
import { textUnlessZero, typed } from "../../domain/input/typed";
import { extraOf, partFor, repayableBy } from "../../domain/payday/settling";
import useCheckedForm from "../common/useCheckedForm";

const SCHEMA = z.object({
  index: z.int(),
  yen: typed("yen").refine((yen) => yen > 0, "atLeastOne"),
});

/** Puts any part of a period's pay towards one of the `earlier` periods, the latest first. */
export default function useAssignForm({ shop, period, account, owing }, onSaved) {
  // The sheet is still up for a moment after its save has settled one of these.
  const [earlier] = useState(() => repayableBy(account, owing).reverse());
  const editor = useCheckedForm({
    schema: SCHEMA,
    defaultValues: { index: 0, yen: textUnlessZero(Math.min(extraOf(account), earlier[0].owed)) },
    save: ({ index, yen }) =>
      paymentApi.assign(shop.id, period.start, [partFor(account, earlier[index], yen)]),
    onSaved,
  });
  return { ...editor, earlier };
}
