import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { proApi } from "../../api/proApi";
import { refusalText } from "../../helpers/errorText";
import { toast } from "../../helpers/toast";
import { t } from "../../locales";
import useSlowAction from "../common/useSlowAction";
import useUpgrade from "./useUpgrade";

export default function useBilling() {
  const { closeUpgrade } = useUpgrade();
  const [problem, setProblem] = useState(null);
  const price = useQuery({
    queryKey: ["price"],
    queryFn: proApi.price,
    staleTime: "static",
    gcTime: 0,
  });

  const [ask, isBusy] = useSlowAction(
    async (request, ifNotActive) => {
      setProblem(null);
      if ((await request()) !== "active") return setProblem(ifNotActive);
      toast(t("pro.nowActive"));
      closeUpgrade(true);
    },
    { onRefusal: (refusal) => setProblem(refusalText(refusal)) },
  );

  return {
    price: price.data,
    problem: problem ?? (price.error ? t("errors.storeFailed") : null),
    isBusy,
    buy: () => ask(proApi.buy, null),
    restore: () => ask(proApi.restore, t("pro.nothingRestored")),
  };
}
