import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { ButtonRow } from "@/components/ui/buttons/ButtonRow";
import { ColourMark } from "@/components/ui/ColourMark";
import { PressGuard } from "@/components/ui/PressGuard";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { useBoardMatch } from "@/contexts/board-match-context";
import { findRevealedCard, getStartingTeam } from "@/domain/match-queries";
import type { ButtonAction } from "@/hooks/button-action";
import { useBoardActions } from "@/hooks/play/use-board-actions";
import type { Team } from "@/models/team";
import { SPACING } from "@/theme/tokens";

function StartingTeamRow({ team, ...swapAction }: ButtonAction & { team: Team }): ReactNode {
	const { t } = useTranslation();
	return (
		<Row style={{ gap: SPACING.xs }}>
			<ColourMark shape="dot" colour={team.colour} />
			<AppText variant="titleSmall" style={{ flex: 1 }}>
				{t("board.starts", { team: team.name })}
			</AppText>
			<ActionButton variant="text" isAtRowEnd {...swapAction} />
		</Row>
	);
}

/** The buttons under the deck or the revealed card. */
export function CardActions(): ReactNode {
	const match = useBoardMatch();
	const { primary, secondary, swap } = useBoardActions(match);
	return (
		<PressGuard contentId={findRevealedCard(match)?.id} style={{ gap: SPACING.sm }}>
			{swap && <StartingTeamRow team={getStartingTeam(match)} {...swap} />}
			<ButtonRow
				buttons={[
					// Three buttons fit a phone's width only without these icons.
					...secondary.map((action) => ({ ...action, icon: undefined })),
					{ ...primary, variant: "filled" },
				]}
			/>
		</PressGuard>
	);
}
