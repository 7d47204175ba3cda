import type { Services } from "@/services/services";
import { createRequiredContext } from "./create-required-context";

export const [ServicesContext, useServices] = createRequiredContext<Services>("ServicesContext");
