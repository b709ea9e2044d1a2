import { cutoffApi } from "../../api/cutoffApi";
import { clockText } from "../../domain/calendar";
import { typed } from "../../domain/input/typed";
import { shopSchema } from "../../domain/shop/schema";
import useEditor from "../common/useEditor";

const SCHEMA = shopSchema(typed).pick({ cutoffMinutes: true });

export default function useCutoffEditor(shop) {
  return useEditor({
    schema: SCHEMA,
    defaultValues: { cutoffMinutes: clockText(shop.cutoffMinutes) },
    save: ({ cutoffMinutes }) => cutoffApi.setCutoff(shop.id, cutoffMinutes),
  });
}
