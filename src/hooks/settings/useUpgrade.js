import { useDispatch } from "react-redux";
import { proApi } from "../../api/proApi";
import { upgradeToggled } from "../../redux/slice/sessionSlice";

export default function useUpgrade() {
  const dispatch = useDispatch();
  const offerUpgrade = () => dispatch(upgradeToggled(true));
  return {
    offerUpgrade,
    closeUpgrade: () => dispatch(upgradeToggled(false)),
    /** Goes ahead with Pro, and otherwise opens the upgrade sheet. */
    withPro: async (proceed) => ((await proApi.isActive()) ? proceed() : offerUpgrade()),
  };
}
