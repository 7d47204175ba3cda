import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppIcon } from "@/components/ui/AppIcon";
import { ListRow } from "@/components/ui/lists/ListRow";
import { formatFoulTitle, joinDetails } from "@/domain/labels";
import { getOpponent, getTeam } from "@/domain/match-queries";
import type { FoulOutcome } from "@/domain/play/fouls";
import { usePalette } from "@/hooks/use-palette";
import type { Match } from "@/models/match";

interface FoulRowProps {
	match: Match;
	outcome: FoulOutcome;
	onPress?: () => void;
}

export function FoulRow({ match, outcome, onPress }: FoulRowProps): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const { foul, foulTotal, penaltyPoints, causesExpulsion } = outcome;
	const { foulThreshold } = match.rules;
	const status =
		penaltyPoints > 0
			? t("match.pointsTo", { points: penaltyPoints, team: getOpponent(match, foul.teamId).name })
			: t("log.foulProgress", { foulCount: foulTotal % foulThreshold, foulThreshold });

	return (
		<ListRow
			title={formatFoulTitle(outcome, t)}
			details={joinDetails([
				getTeam(match, foul.teamId).name,
				foul.playerName,
				causesExpulsion && t("log.expulsion"),
			])}
			note={foul.note}
			status={status}
			stripeColour={palette.divider}
			leading={<AppIcon name="bullhorn" colour={palette.warning} />}
			onPress={onPress}
		/>
	);
}
