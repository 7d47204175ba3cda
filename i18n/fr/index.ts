import type { en } from "../en";
import { common } from "./common";
import { documents } from "./documents";

export const fr: typeof en = { ...common, ...documents };
