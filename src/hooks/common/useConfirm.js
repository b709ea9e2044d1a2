import { createContext, useContext } from "react";

export const ConfirmContext = createContext(null);

/**
 * `confirm({ title, message, action, destructive })` resolves to whether she agreed. With
 * `choices: [{ label, value }]` in place of `action`, it resolves to the chosen value, or false.
 */
export default function useConfirm() {
  return useContext(ConfirmContext);
}
