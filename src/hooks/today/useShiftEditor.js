import { shiftApi } from "../../api/shiftApi";
import { clockOf, clockText } from "../../domain/calendar";
import { textOf, textUnlessZero, typed } from "../../domain/input/typed";
import { usesAsRows, withUseRows } from "../../domain/shifts/forms";
import { shiftSchema } from "../../domain/shifts/schema";
import { perUseItems } from "../../domain/shop/versions";
import { joinList } from "../../helpers/format";
import { itemList } from "../../helpers/recordWords";
import { t } from "../../locales";
import useConfirm from "../common/useConfirm";
import useEditor from "../common/useEditor";
import useEditorRecord from "../common/useEditorRecord";
import useNewId from "../common/useNewId";

const SCHEMA = withUseRows(shiftSchema(typed));

export const useShiftForEditor = (params) => useEditorRecord(() => shiftApi.forEditor(params));

export default function useShiftEditor({ shops, shop, saved, usual, likeliest, visitCount }) {
  const confirm = useConfirm();
  const id = useNewId(saved?.id);
  const times = saved
    ? { startClock: clockOf(saved.start), endClock: saved.end && clockOf(saved.end) }
    : usual;
  // She can change the date or the shop, so the form has a row for every item that could apply.
  const everyItem = shops.flatMap(({ versions }) =>
    versions.flatMap(({ terms }) => perUseItems(terms)),
  );

  function accepts({ overlappedShops, unpriced }) {
    const warnings = [
      overlappedShops.length > 0 && t("shift.overlapsShop", { shops: joinList(overlappedShops) }),
      unpriced.length > 0 && t("shift.unpriced", { items: itemList(unpriced) }),
    ].filter(Boolean);

    return confirm({
      title: t("shift.saveAnyway"),
      message: warnings.join("\n\n"),
      action: t("common.save"),
    });
  }

  return useEditor({
    schema: SCHEMA,
    defaultValues: {
      id,
      shopId: shop.id,
      businessDate: saved?.businessDate ?? likeliest,
      startClock: clockText(times.startClock),
      endClock: times.endClock === null ? "" : clockText(times.endClock),
      breakMinutes: textUnlessZero((saved ?? usual).breakMinutes),
      standbyMinutes: textUnlessZero(saved?.standbyMinutes),
      rate: textOf(saved?.rate),
      uses: usesAsRows(everyItem, saved?.uses ?? []),
    },
    async save(values) {
      const warnings = await shiftApi.saveUnlessWarned(values);
      return !warnings || ((await accepts(warnings)) && shiftApi.save(values));
    },
    remove: saved ? () => shiftApi.remove(id) : null,
    removeQuestion: {
      title: t("shift.deleteTitle"),
      message: visitCount > 0 ? t("shift.deleteVisits", { count: visitCount }) : null,
    },
  });
}
