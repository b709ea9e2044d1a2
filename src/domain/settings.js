import { z } from "zod";
import { label } from "./input/stored.js";

export const LANGUAGE_CHOICES = ["device", "ja", "en"];
export const DEFAULT_SETTINGS = { language: "device", dormantDays: 30, ownName: "" };

export const settingsSchema = (number) =>
  z.object({
    language: z.enum(LANGUAGE_CHOICES),
    dormantDays: number("dormantDays"),
    ownName: label,
  });
