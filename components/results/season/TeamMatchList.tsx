import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/lists/ListRow";
import { VirtualList } from "@/components/ui/lists/VirtualList";
import { DisplayText } from "@/components/ui/text/DisplayText";
import { useLanguage } from "@/contexts/language-context";
import { formatShortDate } from "@/domain/dates";
import { joinDetails } from "@/domain/labels";
import type { TeamResult } from "@/domain/results/season/standings";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { DISPLAY_SIZE } from "@/theme/tokens";
import { OutcomeBadge } from "./OutcomeBadge";
import { StatHeader } from "./StatCells";

/** A team's matches, with its own points first. A tap opens the recap. */
export function TeamMatchList({ results }: { results: readonly TeamResult[] }): ReactNode {
	const { t } = useTranslation();
	const language = useLanguage();
	const navigation = useAppNavigation();

	return (
		<>
			<StatHeader title={t("season.opponent")} columns={[]} />
			<VirtualList
				data={results.map((result) => ({ ...result, id: result.match.id }))}
				renderItem={({ item: { match, score, opponentScore, outcome } }) => (
					<ListRow
						title={opponentScore.team.name}
						details={joinDetails([formatShortDate(match.date, language), match.title])}
						leading={<OutcomeBadge outcome={outcome} isLarge />}
						trailing={
							<DisplayText fontSize={DISPLAY_SIZE.sm}>
								{score.totalPoints} – {opponentScore.totalPoints}
							</DisplayText>
						}
						onPress={() => navigation.navigate("Match", { matchId: match.id })}
					/>
				)}
			/>
		</>
	);
}
