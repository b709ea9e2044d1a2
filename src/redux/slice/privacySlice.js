import { createSlice } from "@reduxjs/toolkit";
import { Refusal } from "../../domain/errors";
import { t } from "../../locales";
import { deviceStore } from "../../services/deviceStore";
import { phoneLock } from "../../services/phoneLock";

// These belong to one phone and stay out of backups, so a restore never brings a lock with it.
const DEFAULT_CHOICES = { veils: false, locks: false, allowsScreenshots: false };

const slice = createSlice({
  name: "privacy",
  initialState: { choices: DEFAULT_CHOICES, isLocked: false, isAsking: false },
  reducers: {
    loaded(state, { payload }) {
      Object.assign(state.choices, payload);
      state.isLocked = state.choices.locks;
    },
    chosen: (state, { payload }) => void Object.assign(state.choices, payload),
    asking: (state, { payload }) => void (state.isAsking = payload),
    // Android's passcode screen is another app's, and going there isn't leaving.
    appLeft: (state) => void (state.isLocked ||= state.choices.locks && !state.isAsking),
    unlocked: (state) => void (state.isLocked = false),
  },
});

const { loaded, chosen, asking, unlocked } = slice.actions;
export const { appLeft } = slice.actions;
export default slice.reducer;

export const loadPrivacy = () => async (dispatch) =>
  dispatch(loaded(await deviceStore.get("privacy")));

/** Takes effect before it is saved: someone may be looking. */
export const choosePrivacy = (changes) => (dispatch, getState) => {
  dispatch(chosen(changes));
  return deviceStore.set("privacy", getState().privacy.choices);
};

const askPhone = () => async (dispatch, getState) => {
  if (getState().privacy.isAsking) return "refused";
  dispatch(asking(true));
  const words = { promptMessage: t("privacy.prompt"), cancelLabel: t("common.cancel") };
  return phoneLock.ask(words).finally(() => dispatch(asking(false)));
};

/** Only after she has passed the check once, so that it is known to work. */
export const turnLockOn = () => async (dispatch) => {
  const answer = await dispatch(askPhone());
  if (answer === "unavailable") throw new Refusal("noScreenLock");
  if (answer === "passed") await dispatch(choosePrivacy({ locks: true }));
};

/** A phone that can no longer check lets her in: the lock must never cost her her records. */
export const unlock = () => async (dispatch) => {
  if ((await dispatch(askPhone())) !== "refused") dispatch(unlocked());
};
