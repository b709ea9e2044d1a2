import { useDispatch, useSelector } from "react-redux";
import { savePreferences } from "../../redux/slice/sessionSlice";
import useAction from "../common/useAction";

export default function usePreferences() {
  const dispatch = useDispatch();
  const preferences = useSelector((state) => state.session.preferences);
  const setLanguage = useAction((language) => dispatch(savePreferences({ language })));
  return { ...preferences, setLanguage };
}
