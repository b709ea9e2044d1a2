import { createContext, useContext } from "react";

export const ConfirmContext = createContext(null);

/** `confirm({ title, message, action, destructive })` resolves to whether she agreed. */
export default function useConfirm() {
  return useContext(ConfirmContext);
}
