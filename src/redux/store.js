import { configureStore } from "@reduxjs/toolkit";
import privacy from "./slice/privacySlice";
import session from "./slice/sessionSlice";
import sync from "./slice/syncSlice";

export const createStore = () => configureStore({ reducer: { privacy, session, sync } });
