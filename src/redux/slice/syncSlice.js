import { createAsyncThunk, createSlice } from "@reduxjs/toolkit";
import { AppState } from "react-native";
import { appApi } from "../../api/appApi";
import { syncApi } from "../../api/backup/syncApi";
import { reportError } from "../../services/errorLog";

// Long enough for a run of taps to end, so that it becomes one backup.
const QUIET_MS = 10_000;
const MINUTE_MS = 60_000;

export const refreshSync = createAsyncThunk("sync/refresh", () => syncApi.status());

/**
 * Never interrupts her: a failure is kept in the status, and tried again at the next chance.
 * Resolves to the minutes until a backup that her shift holds back, or to 0.
 */
export const backUpQuietly = () => async (dispatch) => {
  const minutes = await syncApi.backUpIfDue().catch((error) => void reportError(error, "backup"));
  await dispatch(refreshSync());
  return minutes ?? 0;
};

/** A cloud that can't be listed just now has nothing to offer, and is asked again later. */
export const lookForOffer = (options) => async (dispatch) => {
  await syncApi.lookForOffer(options).catch(() => {});
  await dispatch(refreshSync());
};

/** Backs up at launch, soon after changes and on leaving the app. Gives a function that stops it. */
export const startSync = () => (dispatch) => {
  let [timer, isRunning] = [null, true];
  function backUpIn(ms) {
    clearTimeout(timer);
    if (isRunning) timer = setTimeout(backUp, ms);
  }
  async function backUp() {
    clearTimeout(timer);
    timer = null;
    const minutes = await dispatch(backUpQuietly());
    if (minutes > 0 && timer === null) backUpIn(minutes * MINUTE_MS);
  }
  function catchUp() {
    dispatch(refreshSync());
    dispatch(lookForOffer());
  }

  catchUp();
  backUp();
  const stopCommits = appApi.onChange(() => backUpIn(QUIET_MS));
  const appState = AppState.addEventListener("change", (state) => {
    if (state === "background") backUp();
    if (state !== "active") return;
    catchUp();
    // Timers stand still while the app is away.
    backUpIn(QUIET_MS);
  });
  return () => {
    isRunning = false;
    clearTimeout(timer);
    stopCommits();
    appState.remove();
  };
};

export default createSlice({
  name: "sync",
  initialState: { status: null, latestRead: null },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(refreshSync.pending, (state, { meta }) => ({ ...state, latestRead: meta.requestId }))
      // A read that waited for the cloud must not replace a later one.
      .addCase(refreshSync.fulfilled, (state, { payload, meta }) =>
        meta.requestId === state.latestRead ? { ...state, status: payload } : state,
      ),
}).reducer;
