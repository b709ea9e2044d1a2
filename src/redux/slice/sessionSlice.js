import { createAsyncThunk, createSlice } from "@reduxjs/toolkit";
import { appApi } from "../../api/appApi";
import { settingsApi } from "../../api/settingsApi";
import { shopApi } from "../../api/shopApi";
import { refusalOf } from "../../domain/errors";
import { DEFAULT_SETTINGS } from "../../domain/settings";
import { applyLanguage } from "../../locales";
import { reportError } from "../../services/errorLog";
import { loadPrivacy } from "./privacySlice";

/** Reads her settings, at launch and after a restore. The screens then start afresh. */
export const loadSession = createAsyncThunk("session/load", async () => {
  const [preferences, currentShopId] = await Promise.all([
    settingsApi.get(),
    shopApi.getCurrentId(),
  ]);
  applyLanguage(preferences.language);
  return { preferences, currentShopId };
});

const slice = createSlice({
  name: "session",
  initialState: {
    phase: "opening",
    failure: null,
    loads: 0,
    currentShopId: null,
    preferences: DEFAULT_SETTINGS,
    upgradeOpen: false,
  },
  reducers: {
    waiting: (state) => ({ ...state, phase: "waiting" }),
    failed: (state, { payload }) => ({ ...state, phase: "failed", failure: payload }),
    shopChosen: (state, { payload }) => ({ ...state, currentShopId: payload }),
    preferencesSaved: (state, { payload }) => ({ ...state, preferences: payload }),
    upgradeToggled: (state, { payload }) => ({ ...state, upgradeOpen: payload }),
  },
  extraReducers: (builder) =>
    builder.addCase(loadSession.fulfilled, (state, { payload }) => ({
      ...state,
      ...payload,
      phase: "ready",
      loads: state.loads + 1,
    })),
});

const { waiting, failed, shopChosen, preferencesSaved, upgradeToggled } = slice.actions;
export default slice.reducer;

export const launch = () => async (dispatch) => {
  applyLanguage("device");
  try {
    await appApi.open(() => dispatch(waiting()));
    await dispatch(loadPrivacy());
    await dispatch(loadSession()).unwrap();
  } catch (error) {
    reportError(error, "launch");
    dispatch(failed(refusalOf(error, "databaseFailed").code));
  }
};

let answerOffer = null;

/** Resolves, when the sheet closes, to whether she got Pro in it. */
export const offerUpgrade = () => (dispatch) =>
  new Promise((resolve) => {
    answerOffer?.(false);
    answerOffer = resolve;
    dispatch(upgradeToggled(true));
  });

export const closeUpgrade = (hasPro) => (dispatch) => {
  dispatch(upgradeToggled(false));
  answerOffer?.(hasPro);
};

export const chooseShop = (shopId) => (dispatch) => {
  dispatch(shopChosen(shopId));
  return shopApi.setCurrentId(shopId);
};

export const savePreferences = (changes) => async (dispatch) => {
  const preferences = await settingsApi.change(changes);
  applyLanguage(preferences.language);
  dispatch(preferencesSaved(preferences));
};
