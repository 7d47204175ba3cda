import type { TFunction } from "i18next";
import * as z from "zod";
import { applyInput, findInputProblem, type RosterDraft } from "@/domain/roster";
import { MAX_TEXT_LENGTH } from "@/models/limits";

/** Validates the value of a RosterField, and applies the text that is still in its input. */
export function createRosterSchema(maxCount: number, t: TFunction): z.ZodType<RosterDraft> {
	return z
		.custom<RosterDraft>()
		.superRefine((draft, context) => {
			const problem = findInputProblem(draft, maxCount);
			if (!problem) return;
			context.addIssue({
				code: "custom",
				message: t(`roster.${problem}`, { maxCount, maxLength: MAX_TEXT_LENGTH.personName }),
				params: { isLimit: true },
			});
		})
		.transform(applyInput);
}
