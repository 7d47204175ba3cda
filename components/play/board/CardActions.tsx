import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { ButtonRow } from "@/components/ui/buttons/ButtonRow";
import { ColourMark } from "@/components/ui/ColourMark";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { getStartingTeam } from "@/domain/match-queries";
import type { BoardActions } from "@/hooks/play/use-board-actions";
import type { Match } from "@/models/match";
import { SPACING } from "@/theme/tokens";

/** The buttons under the deck or the revealed card. */
export function CardActions({
	match,
	actions,
}: {
	match: Match;
	actions: BoardActions;
}): ReactNode {
	const { t } = useTranslation();
	const { primary, secondary, swap } = actions;
	const startingTeam = getStartingTeam(match);
	return (
		<>
			{swap && (
				<Row style={{ gap: SPACING.xs }}>
					<ColourMark shape="dot" colour={startingTeam.colour} />
					<AppText variant="titleSmall" style={{ flex: 1 }}>
						{t("board.starts", { team: startingTeam.name })}
					</AppText>
					<ActionButton variant="text" isAtRowEnd {...swap} />
				</Row>
			)}
			<ButtonRow
				buttons={[
					// Three buttons fit a phone's width only without these icons.
					...secondary.map((action) => ({ ...action, icon: undefined })),
					{ ...primary, variant: "filled" },
				]}
			/>
		</>
	);
}
