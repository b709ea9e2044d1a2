import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { nightApi } from "../../api/nightApi";
import { addDays } from "../../domain/calendar";
import { isShiftInDoubt, nightFormOf } from "../../domain/shifts/nightForm";
import { nightFormSchema } from "../../domain/shifts/nightFormSchema";
import { formatDate } from "../../helpers/format";
import { deleteQuestion, warningsQuestion, workedQuestion } from "../../helpers/nightWords";
import { toast } from "../../helpers/toast";
import { t } from "../../locales";
import { newId } from "../../services/random";
import useCheckedForm from "../common/useCheckedForm";
import useConfirm from "../common/useConfirm";
import useShowOnPay from "./useShowOnPay";

const idsOf = (records) => records.map(({ id }) => id);

/** The night's form and its ways out. `onAside(place)` is told when she steps out to a visit. */
export default function useNightEditor(night, params, onAside) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showOnPay = useShowOnPay();
  const [defaultValues] = useState(() => nightFormOf(night, params, newId));
  const here = { shopId: night.shop.id, date: night.date };
  const schema = nightFormSchema(night);
  const exit = useRef({ to: null, go: null, place: here, isFinished: false });
  const coversScreens = () => exit.current.to === "nextDay";
  const editor = useCheckedForm({ schema, defaultValues, save, onSaved, coversScreens });

  /** A record that went elsewhere would look unsaved, so she is shown where it is. */
  function follow({ shopId, date }) {
    const shop = night.shops.find(({ id }) => id === shopId);
    const isHere = shopId === here.shopId;
    if (!isHere) toast(t("night.savedAt", { shop: shop.name, date: formatDate(date) }));
    else if (date !== here.date) toast(t("night.savedOn", { date: formatDate(date) }));
    const isInPeriod = date >= night.period.start && date <= night.period.end;
    if (isHere && (!isInPeriod || params.isNext || params.add)) showOnPay(date);
  }

  /** The suggested shift is hers to confirm when all that she entered could be for a day off. */
  async function settled(values) {
    const mayBeDayOff = !params.add && exit.current.to !== "visit";
    if (!mayBeDayOff || !isShiftInDoubt(night, defaultValues, editor.form.getValues()))
      return values;
    const answer = await confirm(workedQuestion(defaultValues.shifts[0]));
    return answer && (answer === "worked" ? values : { ...values, shifts: [] });
  }

  async function save(typed) {
    const values = await settled(typed);
    if (!values) return false;
    const tried = await nightApi.save(values);
    if (tried.warnings && !(await confirm(warningsQuestion(tried.warnings)))) return false;
    const { place } = tried.warnings ? await nightApi.save(values, { accepted: true }) : tried;
    exit.current.place = place;
    follow(place);
    return true;
  }

  function onSaved() {
    exit.current.isFinished = true;
    // She may have left while it saved.
    if (navigation.isFocused()) exit.current.go(exit.current.place);
  }

  function leave(way, work) {
    if (!exit.current.isFinished) Object.assign(exit.current, way);
    return work ? editor.finishWith(work) : editor.submit();
  }
  const back = { to: "back", go: () => navigation.goBack() };
  const toNextDay = {
    to: "nextDay",
    go: ({ date }) =>
      navigation.replace("Night", { ...here, date: addDays(date, 1), isNext: true }),
  };

  /** A visit needs its shift, and changes the totals, so the night is saved first. */
  function openVisit(visitParams, mustSave) {
    function go(place) {
      onAside(place);
      navigation.navigate("VisitEditor", visitParams);
    }
    return leave({ to: "visit", go }, mustSave ? null : () => true);
  }

  async function remove() {
    const { shifts, entries, pay } = night;
    const records = { ...here, shiftIds: idsOf(shifts), entryIds: idsOf(entries) };
    const question = deleteQuestion("night", shifts, entries, pay.amounts);
    return (await confirm(question)) && nightApi.remove(records);
  }

  return {
    ...editor,
    schema,
    openVisit,
    submit: () => leave(back),
    submitAndGoOn: () => leave(toNextDay),
    remove: night.shifts.length + night.entries.length > 0 ? () => leave(back, remove) : null,
    isFinished: () => exit.current.isFinished,
  };
}
