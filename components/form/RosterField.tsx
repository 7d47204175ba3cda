import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { applyInput, type RosterDraft, type RosterInput, removeName } from "@/domain/roster";
import { usePalette } from "@/hooks/use-palette";
import { CONTROL_HEIGHT, CORNER, SPACING, STROKE } from "@/theme/tokens";
import { TextField } from "./TextField";

const ADD_INPUT: RosterInput = { text: "", renamedName: null };

interface NameChipProps {
	name: string;
	isSelected: boolean;
	onPress: () => void;
}

function NameChip({ name, isSelected, onPress }: NameChipProps): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	return (
		<Touchable
			accessibilityHint={t("roster.chipHint")}
			onPress={onPress}
			style={{
				maxWidth: "100%",
				paddingHorizontal: SPACING.md - STROKE.selection,
				borderRadius: CORNER.md,
				borderWidth: STROKE.selection,
				borderColor: isSelected ? palette.primary : palette.background,
				backgroundColor: isSelected ? palette.primaryContainer : palette.background,
			}}
		>
			<AppText variant="labelLarge" style={{ flexShrink: 1 }}>
				{name}
			</AppText>
		</Touchable>
	);
}

interface RosterFieldProps {
	/** Names the list in its controls, as in "Team 1 players". */
	label: string;
	draft: RosterDraft;
	/** The form's error for the field, from `createRosterSchema`. */
	error: string | undefined;
	onChange: (draft: RosterDraft) => void;
	/** Adds a button that reads the names from a file. */
	onImport?: () => void;
}

/** Names as chips that are added, pasted, renamed and removed. It belongs on a raised surface. */
export function RosterField({
	label,
	draft,
	error,
	onChange,
	onImport,
}: RosterFieldProps): ReactNode {
	const { t } = useTranslation();
	const { names, input } = draft;
	const renamedName = input?.renamedName ?? null;
	const isAdding = input !== null && renamedName === null;

	/** Applies the current input first. One with an error stays, so that its text is not lost. */
	function replaceInput(nextInput: RosterInput | null): void {
		if (!error) onChange({ ...applyInput(draft), input: nextInput });
	}

	function toggleRename(name: string): void {
		replaceInput(name === renamedName ? null : { text: name, renamedName: name });
	}

	return (
		<View style={{ gap: names.length > 0 ? SPACING.sm : 0 }}>
			<Row isWrapping>
				{names.map((name) => (
					<NameChip
						key={name}
						name={name}
						isSelected={name === renamedName}
						onPress={() => toggleRename(name)}
					/>
				))}
				{!input && (
					<ActionButton
						variant="text"
						icon="plus"
						label={t("roster.add")}
						accessibleName={t("actions.choose", { name: label, value: t("roster.add") })}
						onPress={() => replaceInput(ADD_INPUT)}
					/>
				)}
			</Row>
			{input && (
				<View key={renamedName}>
					<TextField
						label={isAdding ? label : t("roster.name")}
						hint={isAdding ? t("roster.addHint") : undefined}
						error={error}
						value={input.text}
						onChangeText={(text) => onChange({ ...draft, input: { ...input, text } })}
						onSubmitEditing={() => replaceInput(isAdding ? ADD_INPUT : null)}
						// A single-line input replaces the line breaks of a pasted list with spaces.
						multiline={isAdding}
						isOnRaisedSurface
						contentStyle={isAdding && { minHeight: CONTROL_HEIGHT.row }}
						submitBehavior="submit"
						returnKeyType={isAdding ? "next" : "done"}
						autoCapitalize="words"
						autoCorrect={false}
						autoFocus
					/>
					<Row isWrapping style={{ justifyContent: "flex-end", gap: 0 }}>
						{renamedName !== null && (
							<ActionButton
								variant="text"
								icon="account-remove-outline"
								label={t("roster.remove")}
								accessibleName={t("actions.remove", { name: renamedName })}
								onPress={() => onChange(removeName(draft, renamedName))}
							/>
						)}
						{isAdding && onImport && (
							<ActionButton
								variant="text"
								icon="file-outline"
								label={t("roster.import")}
								isDisabled={error !== undefined}
								onPress={() => {
									replaceInput(null);
									onImport();
								}}
							/>
						)}
						<ActionButton
							variant="text"
							icon="check"
							label={t("actions.done")}
							isDisabled={error !== undefined}
							onPress={() => replaceInput(null)}
						/>
					</Row>
				</View>
			)}
		</View>
	);
}
