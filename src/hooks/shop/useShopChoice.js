import { useDispatch } from "react-redux";
import { shopApi } from "../../api/shopApi";
import { chooseShop } from "../../redux/slice/sessionSlice";
import useAction from "../common/useAction";

export default function useShopChoice() {
  const dispatch = useDispatch();
  const choose = useAction((shopId) => dispatch(chooseShop(shopId)));
  const keepWritable = useAction(shopApi.keepWritable);
  return { choose, keepWritable };
}
