import { visitApi } from "../../api/visitApi";
import useAction from "../common/useAction";

export default function useAddDrink() {
  return useAction(visitApi.addDrink);
}
