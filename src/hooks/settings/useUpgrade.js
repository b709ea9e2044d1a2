import { useDispatch } from "react-redux";
import { proApi } from "../../api/proApi";
import { closeUpgrade, offerUpgrade } from "../../redux/slice/sessionSlice";

export default function useUpgrade() {
  const dispatch = useDispatch();

  /** Opens the upgrade sheet. If she gets Pro there, it goes on to `proceed` and gives its result. */
  const offer = async (proceed) => ((await dispatch(offerUpgrade())) ? proceed?.() : undefined);
  return {
    offerUpgrade: offer,
    closeUpgrade: (hasPro = false) => dispatch(closeUpgrade(hasPro)),
    withPro: async (proceed) => ((await proApi.isActive()) ? proceed() : offer(proceed)),
  };
}
