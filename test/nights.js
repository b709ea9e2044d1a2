import { nightApi } from "../src/api/nightApi";
import { nightFormOf } from "../src/domain/shifts/nightForm";
import { nightFormSchema } from "../src/domain/shifts/nightFormSchema";
import { newId } from "../src/services/random";

/** Opens a night's form as its screen does. `read` gives zod's verdict on the form as it now stands. */
export async function openNight(params) {
  const night = await nightApi.get(params);
  const form = nightFormOf(night, params, newId);
  const read = () => nightFormSchema(night).safeParse(form);
  const save = (options) => nightApi.save(nightFormSchema(night).parse(form), options);
  return { night, form, read, save };
}

/** Opens a night, lets `type` change the text of its form, and saves it whatever the warnings. */
export async function editNight(params, type = () => {}) {
  const { form, night, save } = await openNight(params);
  type(form, night);
  return save({ accepted: true });
}

/** Types `figures` into a shift's row for a back. */
export function typeTotal({ totals }, backId, figures, priceId = null) {
  const row = totals.items.find((item) => item.backId === backId && item.priceId === priceId);
  for (const [key, value] of Object.entries(figures)) row[key] = String(value);
}
