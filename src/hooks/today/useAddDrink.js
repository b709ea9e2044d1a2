import { visitApi } from "../../api/visitApi";
import useAction from "../common/useAction";
import useVisitQuestions from "./useVisitQuestions";

export default function useAddDrink() {
  const asking = useVisitQuestions();
  return useAction((visitId) => asking((answers) => visitApi.addDrink(visitId, answers)));
}
