import { Fragment } from "react";
import { useTranslation } from "react-i18next";

/**
 * Makes `children` afresh when the language changes. The helpers that word figures read the
 * language for themselves, so React Compiler would keep what they said before.
 */
export default function Reworded({ children }) {
  return <Fragment key={useTranslation().i18n.language}>{children}</Fragment>;
}
