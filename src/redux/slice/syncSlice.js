import { createAsyncThunk, createSlice } from "@reduxjs/toolkit";
import { syncApi } from "../../api/backup/syncApi";
import { reportError } from "../../services/errorLog";

export const refreshSync = createAsyncThunk("sync/refresh", () => syncApi.status());

/** Never interrupts her: a failure is kept in the status, and tried again at the next chance. */
export const backUpQuietly = () => async (dispatch) => {
  await syncApi.backUpIfChanged().catch((error) => reportError(error, "backup"));
  dispatch(refreshSync());
};

export default createSlice({
  name: "sync",
  initialState: { status: null },
  reducers: {},
  extraReducers: (builder) =>
    builder.addCase(refreshSync.fulfilled, (_, { payload }) => ({ status: payload })),
}).reducer;
