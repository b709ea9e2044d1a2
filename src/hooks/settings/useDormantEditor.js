import { useDispatch } from "react-redux";
import { textOf, typed } from "../../domain/input/typed";
import { settingsSchema } from "../../domain/settings";
import { savePreferences } from "../../redux/slice/sessionSlice";
import useEditor from "../common/useEditor";
import usePreferences from "./usePreferences";

const SCHEMA = settingsSchema(typed).pick({ dormantDays: true });

export default function useDormantEditor() {
  const dispatch = useDispatch();
  return useEditor({
    schema: SCHEMA,
    defaultValues: { dormantDays: textOf(usePreferences().dormantDays) },
    save: (values) => dispatch(savePreferences(values)),
  });
}
