import type { TFunction } from "i18next";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type * as z from "zod";
import { useDiscardConfirmation } from "./use-discard-confirmation";

interface FormOptions<Values, Output> {
	schema: z.ZodType<Output>;
	initialValues: Values;
	/** Whether leaving the screen requires a confirmation. The default is any difference from `initialValues`. */
	hasChanges?: (values: Values) => boolean;
	onSubmit: (output: Output, updateValues: (changes: Partial<Values>) => void) => void;
}

export interface Form<Values> {
	values: Values;
	updateValues: (changes: Partial<Values>) => void;
	/** `path` is dotted, as in "teams.0.name". */
	getError: (path: string) => string | undefined;
	hasErrors: boolean;
	submit: () => void;
	/** Runs a navigation that discards the form without a confirmation. */
	runWithoutConfirmation: (navigate: () => void) => void;
}

interface SubmittableForm<Values, Output> extends Form<Values> {
	/** Like `submit`, with `onSubmit` in place of the form's own, for a second submit button. */
	submitTo: (onSubmit: FormOptions<Values, Output>["onSubmit"]) => void;
}

/** A custom issue carries its own translated message. */
function translateIssue(issue: z.core.$ZodIssue, t: TFunction): string {
	if (issue.code === "custom") return issue.message;
	if (issue.code === "too_big") return t("form.tooLong", { maximum: issue.maximum });
	return t("form.required");
}

function isLimitIssue(issue: z.core.$ZodIssue): boolean {
	return issue.code === "too_big" || (issue.code === "custom" && issue.params?.isLimit === true);
}

/** Holds a form's values, validates them with `schema`, and confirms before they are discarded. */
export function useForm<Values, Output>(
	options: FormOptions<Values, Output>,
): SubmittableForm<Values, Output> {
	const { t } = useTranslation();
	const [initialValues] = useState(options.initialValues);
	const [values, setValues] = useState(initialValues);
	const [wasSubmitted, setWasSubmitted] = useState(false);
	const hasChanges =
		options.hasChanges?.(values) ?? JSON.stringify(values) !== JSON.stringify(initialValues);
	const runWithoutConfirmation = useDiscardConfirmation(hasChanges);

	const result = options.schema.safeParse(values);
	// An exceeded limit shows while the user types; a missing value only after a submit.
	const issues = (result.error?.issues ?? []).filter(
		(issue) => wasSubmitted || isLimitIssue(issue),
	);

	function updateValues(changes: Partial<Values>): void {
		setValues((currentValues) => ({ ...currentValues, ...changes }));
	}

	function submitTo(onSubmit: typeof options.onSubmit): void {
		setWasSubmitted(!result.success);
		if (result.success) runWithoutConfirmation(() => onSubmit(result.data, updateValues));
	}

	return {
		values,
		updateValues,
		runWithoutConfirmation,
		getError: (path) => {
			const issue = issues.find((candidate) => candidate.path.join(".") === path);
			return issue && translateIssue(issue, t);
		},
		hasErrors: wasSubmitted && !result.success,
		submit: () => submitTo(options.onSubmit),
		submitTo,
	};
}
