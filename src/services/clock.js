import { localMomentOf } from "../domain/calendar";

export const now = () => localMomentOf(Date.now());
