import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FieldMessage } from "@/components/form/FieldMessage";
import type { SelectOption } from "@/components/form/SelectButton";
import { SelectField } from "@/components/form/SelectField";
import { TextField } from "@/components/form/TextField";
import { formatPlayers } from "@/domain/labels";
import { hasEnoughPlayers } from "@/domain/programme/card-content";
import type { Form } from "@/hooks/use-form";
import type { CardContent } from "@/models/card";
import { RANGES } from "@/models/limits";
import type { Category } from "@/models/theme";

type PlayersChoice = number | "words";

interface PlayersFieldProps {
	form: Form<CardContent>;
	category: Category | undefined;
}

/** The players of a card: a number per team, or a few words. */
export function PlayersField({ form, category }: PlayersFieldProps): ReactNode {
	const { t } = useTranslation();
	const { values, updateValues } = form;
	const [isInWords, setIsInWords] = useState(values.playersLabel !== "");
	const options: SelectOption<PlayersChoice>[] = [
		{ value: "words", label: t("cardEditor.inWords"), details: t("cardEditor.inWordsDetails") },
		...Array.from({ length: RANGES.players.max + 1 }, (_value, players) => ({
			value: players,
			label: formatPlayers({ players, playersLabel: "" }, t),
		})),
	];

	function selectPlayers(choice: PlayersChoice): void {
		setIsInWords(choice === "words");
		updateValues({ players: choice === "words" ? 0 : choice, playersLabel: "" });
	}

	return (
		<>
			<SelectField
				label={t("card.players")}
				options={options}
				value={isInWords ? "words" : values.players}
				onChange={selectPlayers}
			/>
			{isInWords && (
				<TextField
					label={t("cardEditor.playersLabel")}
					value={values.playersLabel}
					error={form.getError("playersLabel")}
					onChangeText={(playersLabel) => updateValues({ playersLabel })}
					autoFocus={values.playersLabel === ""}
					returnKeyType="done"
				/>
			)}
			{category && !hasEnoughPlayers(values.players, category) && (
				<FieldMessage
					hint={t("cardEditor.tooFewPlayers", { minPlayerCount: category.minPlayerCount })}
				/>
			)}
		</>
	);
}
