import { nightApi } from "../../api/nightApi";
import useEditorRecord from "../common/useEditorRecord";

export default function useNight(params) {
  return useEditorRecord(() => nightApi.get(params));
}
