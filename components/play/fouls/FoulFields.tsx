import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FieldMessage } from "@/components/form/FieldMessage";
import type { FoulForm } from "@/hooks/play/use-foul-form";
import { useLayout } from "@/hooks/use-layout";
import type { Match } from "@/models/match";
import { SPACING } from "@/theme/tokens";
import { FoulTypePicker } from "./FoulTypePicker";
import { OffenderPicker } from "./OffenderPicker";

/** A longer word would break inside a cell of the roster's usual width. */
const LONG_WORD_PATTERN = /[^\s-]{11}/;

/** Beside the foul types, a tablet has the height for this many players in one column. */
const MAX_SINGLE_COLUMN_PLAYER_COUNT = 7;

/** "dense" is stacked with more columns, for a wide panel of limited height. */
type Arrangement = "stacked" | "side_by_side" | "dense";

interface FoulFieldsProps {
	match: Match;
	form: FoulForm;
	arrangement: Arrangement;
}

function getRosterColumnCount(match: Match, arrangement: Arrangement, isTablet: boolean): number {
	const playerCount = Math.max(...match.teams.map(({ players }) => players.length));
	const hasLongName = match.teams.some(({ players }) => LONG_WORD_PATTERN.test(players.join(" ")));
	// Up to 4 players take no more rows in 2 columns than in 3.
	if (arrangement === "dense") return hasLongName || playerCount <= 4 ? 2 : 3;
	const fitsOneColumn =
		arrangement === "side_by_side" && isTablet && playerCount <= MAX_SINGLE_COLUMN_PLAYER_COUNT;
	return hasLongName || fitsOneColumn ? 1 : 2;
}

/** The offender and the foul type, as two aligned grids. On a tablet's screen, they fill the height. */
export function FoulFields({ match, form, arrangement }: FoulFieldsProps): ReactNode {
	const { t } = useTranslation();
	const { isNarrow, isTablet, gutter } = useLayout();
	const isSideBySide = arrangement === "side_by_side";
	const isDense = arrangement === "dense";
	const isLarge = isTablet && !isDense;
	const pickerProps = { values: form.values, isLarge, onChange: form.updateChoices };

	return (
		<View
			style={{
				flexGrow: isLarge ? 1 : 0,
				flexDirection: isSideBySide ? "row" : "column",
				gap: isSideBySide || isLarge ? gutter : SPACING.md,
			}}
		>
			<View style={[{ gap: SPACING.xs }, isSideBySide ? { flex: 1 } : { flexGrow: 1 }]}>
				<FieldMessage error={form.getError("teamId") && t("foul.teamRequired")} />
				<OffenderPicker
					{...pickerProps}
					match={match}
					columnCount={getRosterColumnCount(match, arrangement, isTablet)}
				/>
			</View>
			<View
				style={[{ gap: SPACING.xs }, isSideBySide ? { flex: 1 } : { flexGrow: 2 }]}
				onLayout={form.measureTypes}
			>
				<FieldMessage error={form.getError("type") && t("foul.typeRequired")} />
				<FoulTypePicker
					{...pickerProps}
					hasMajorSwitch={match.rules.majorFoulsOn}
					columnCount={(isNarrow ? 2 : 3) + (isDense ? 1 : 0)}
				/>
			</View>
		</View>
	);
}
