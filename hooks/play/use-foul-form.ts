import { type RefObject, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { LayoutChangeEvent, ScrollViewInstance } from "react-native";
import { useAppStore } from "@/contexts/store-context";
import { formatCall, previewCorrection, previewFoul } from "@/domain/play/foul-labels";
import type { ButtonAction } from "@/hooks/button-action";
import { type Form, useForm } from "@/hooks/use-form";
import { type Foul, type FoulCorrection, foulCorrectionSchema } from "@/models/foul";
import type { Match } from "@/models/match";
import { editFoul, recordFoul } from "@/store/play/foul-actions";

/** The team and the type are unset until the referee chooses them. */
export type FoulValues = Partial<FoulCorrection> & Omit<FoulCorrection, "teamId" | "type">;

export interface FoulForm extends Form<FoulValues> {
	/** Like `updateValues`, and scrolls to the choice that is still missing. */
	updateChoices: (changes: Partial<FoulValues>) => void;
	/** The `onLayout` handler of the foul types. */
	measureTypes: (event: LayoutChangeEvent) => void;
	submitAction: ButtonAction;
	/** What submitting does; empty until the team and the type are chosen. */
	consequence: string;
}

interface FoulFormOptions {
	match: Match;
	/** The foul to correct. Without it, the form records a new one. */
	foul?: Foul;
	scrollRef: RefObject<ScrollViewInstance | null>;
	onSubmitted: () => void;
}

export function useFoulForm({ match, foul, scrollRef, onSubmitted }: FoulFormOptions): FoulForm {
	const { t } = useTranslation();
	const store = useAppStore();
	const typesOffset = useRef(0);
	const form = useForm<FoulValues, FoulCorrection>({
		schema: foulCorrectionSchema,
		initialValues: foul ?? {
			playerName: null,
			isMajor: false,
			note: "",
			period: match.currentPeriod,
		},
		// A countdown may be running, so only a typed note requires the discard confirmation.
		hasChanges: foul ? undefined : ({ note }) => note !== "",
		onSubmit: (input) => {
			if (foul) editFoul(store, match.id, foul.id, input);
			else recordFoul(store, match.id, input);
			onSubmitted();
		},
	});
	const input = foulCorrectionSchema.safeParse(form.values).data;

	function scrollToMissingChoice({ teamId, type }: FoulValues): void {
		if (teamId && type) return;
		scrollRef.current?.scrollTo({ y: teamId ? typesOffset.current : 0 });
	}

	function updateChoices(changes: Partial<FoulValues>): void {
		form.updateValues(changes);
		// After a team alone, a player may still be chosen.
		if (changes.playerName || changes.type) scrollToMissingChoice({ ...form.values, ...changes });
	}

	function submit(): void {
		scrollToMissingChoice(form.values);
		form.submit();
	}

	const formFields = {
		...form,
		updateChoices,
		measureTypes: (event: LayoutChangeEvent): void => {
			typesOffset.current = event.nativeEvent.layout.y;
		},
	};
	if (foul) {
		return {
			...formFields,
			submitAction: { label: t("actions.save"), icon: "check", onPress: submit },
			consequence: input ? previewCorrection(match, foul.id, input, t) : "",
		};
	}
	return {
		...formFields,
		submitAction: {
			label: input ? formatCall(match, input, t) : t("foul.record"),
			icon: "bullhorn",
			onPress: submit,
		},
		consequence: input ? previewFoul(match, input, t) : "",
	};
}
