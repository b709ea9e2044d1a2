import "dayjs/locale/ja.js";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import en from "./en";
import ja from "./ja";

const deviceLanguage = () =>
  getLocales()
    .map((locale) => locale.languageCode)
    .find((code) => code === "ja" || code === "en") ?? "en";

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ja: { translation: ja } },
  lng: deviceLanguage(),
  fallbackLng: "en",
  initAsync: false,
  // Her text only ever lands in a Text component, which takes it literally.
  interpolation: { escapeValue: false },
});

export const t = (key, values) => i18n.t(key, values);

export function applyLanguage(choice) {
  const language = choice === "device" ? deviceLanguage() : choice;
  if (language !== i18n.language) i18n.changeLanguage(language);
  // Browsers pick Japanese letterforms and a screen reader's voice by this.
  globalThis.document?.documentElement.setAttribute("lang", language);
}
