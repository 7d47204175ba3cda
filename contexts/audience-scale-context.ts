import { createRequiredContext } from "./create-required-context";

/** The factor for every size in the audience view. It is about 1 on a 1280 × 720 display. */
export const [AudienceScaleContext, useAudienceScale] =
	createRequiredContext<number>("AudienceScaleContext");
