import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { ListHeader } from "@/components/ui/lists/ListHeader";
import { ListRow } from "@/components/ui/lists/ListRow";
import { DisplayText } from "@/components/ui/text/DisplayText";
import type { MatchFile } from "@/domain/import-export/match-file/match-file-format";
import { isUnplayedCard } from "@/domain/match-queries";
import { usePalette } from "@/hooks/use-palette";
import { DISPLAY_SIZE } from "@/theme/tokens";

/** The row counts of `file`. Those of unplayed cards and notes are listed even when they are 0. */
export function MatchFileContents({ file }: { file: MatchFile }): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const { cards, fouls, teams } = file.match;
	const unplayedCount = cards.filter(isUnplayedCard).length;
	const publicRows = [
		{ name: "usedCards", icon: "cards", count: cards.length - unplayedCount },
		{ name: "fouls", icon: "bullhorn", count: fouls.length },
		{ name: "players", icon: "account-group", count: teams.flatMap((team) => team.players).length },
		{ name: "rules", icon: "drama-masks", count: file.categories.length },
	] as const;
	const privateRows = [
		{ name: "unplayedCards", icon: "cards-outline", count: unplayedCount },
		{ name: "notes", icon: "lock-outline", count: cards.filter(({ note }) => note !== "").length },
	] as const;

	return (
		<View>
			<ListHeader title={t("matchFile.contents.title")} />
			{[...publicRows.filter(({ count }) => count > 0), ...privateRows].map(
				({ name, icon, count }) => (
					<ListRow
						key={name}
						title={t(`matchFile.contents.${name}`)}
						isMuted={count === 0}
						leading={
							<AppIcon name={icon} colour={count === 0 ? palette.mutedText : palette.primary} />
						}
						trailing={
							<DisplayText fontSize={DISPLAY_SIZE.sm} isMuted={count === 0}>
								{count}
							</DisplayText>
						}
					/>
				),
			)}
		</View>
	);
}
