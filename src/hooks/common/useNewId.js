import { useState } from "react";
import { newId } from "../../services/random";

/** The id of the record being edited. A new one keeps its id across taps, so it is saved once. */
export default function useNewId(savedId) {
  return useState(() => savedId ?? newId())[0];
}
