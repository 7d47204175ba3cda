import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FieldMessage } from "@/components/form/FieldMessage";
import type { FoulForm } from "@/hooks/play/use-foul-form";
import { useLayout } from "@/hooks/use-layout";
import type { Match } from "@/models/match";
import { CONTROL_HEIGHT, SPACING } from "@/theme/tokens";
import { FoulTypePicker } from "./FoulTypePicker";
import { OffenderPicker } from "./OffenderPicker";

/** A longer word would break inside a cell of the roster's usual width. */
const LONG_WORD_PATTERN = /[^\s-]{11}/;

interface FoulFieldsProps {
	match: Match;
	form: FoulForm;
	/** "dense" is stacked with more columns, for a wide panel of limited height. */
	arrangement: "stacked" | "side_by_side" | "dense";
}

/** The offender and the foul type, as two aligned grids. */
export function FoulFields({ match, form, arrangement }: FoulFieldsProps): ReactNode {
	const { t } = useTranslation();
	const { isNarrow, isTablet, gutter } = useLayout();
	const isSideBySide = arrangement === "side_by_side";
	const extraColumnCount = arrangement === "dense" ? 1 : 0;
	const hasLongName = match.teams.some(({ players }) => LONG_WORD_PATTERN.test(players.join(" ")));
	const groupStyle = { flex: isSideBySide ? 1 : undefined, gap: SPACING.xs };
	const pickerProps = {
		values: form.values,
		cellHeight: isSideBySide && isTablet ? CONTROL_HEIGHT.tile : CONTROL_HEIGHT.regular,
		onChange: form.updateChoices,
	};

	return (
		<View style={isSideBySide ? { flexDirection: "row", gap: gutter } : { gap: SPACING.md }}>
			<View style={groupStyle}>
				<FieldMessage error={form.getError("teamId") && t("foul.teamRequired")} />
				<OffenderPicker
					{...pickerProps}
					match={match}
					columnCount={(hasLongName ? 1 : 2) + extraColumnCount}
				/>
			</View>
			<View style={groupStyle} onLayout={form.measureTypes}>
				<FieldMessage error={form.getError("type") && t("foul.typeRequired")} />
				<FoulTypePicker
					{...pickerProps}
					hasMajorSwitch={match.rules.majorFoulsOn}
					columnCount={(isNarrow ? 2 : 3) + extraColumnCount}
				/>
			</View>
		</View>
	);
}
