import type { Language } from "@/i18n/language";
import { createRequiredContext } from "./create-required-context";

export const [LanguageContext, useLanguage] = createRequiredContext<Language>("LanguageContext");
