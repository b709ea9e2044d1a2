import { configureStore } from "@reduxjs/toolkit";
import session from "./slice/sessionSlice";
import sync from "./slice/syncSlice";

export const createStore = () => configureStore({ reducer: { session, sync } });
