import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppIcon } from "@/components/ui/AppIcon";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { useSheets } from "@/contexts/sheet-context";
import { formatSeason, formatSeasonTotals } from "@/domain/results/season/season-labels";
import type { SeasonState } from "@/hooks/results/use-season-state";
import { usePalette } from "@/hooks/use-palette";

/** The season's name, which opens the list of seasons, and its totals. */
export function SeasonHeader({ seasonState }: { seasonState: SeasonState }): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const { showMenu } = useSheets();
	const { season, seasons, setSeason, matches } = seasonState;
	const title = t("history.pane.season");

	function showSeasons(): void {
		const items = seasons.map((option) => ({
			label: formatSeason(option, t),
			isSelected: option === season,
			onPress: () => setSeason(option),
		}));
		showMenu({ title, items });
	}

	return (
		<Row isWrapping style={{ justifyContent: "space-between", rowGap: 0 }}>
			<Touchable
				aria-label={t("actions.choose", { name: title, value: formatSeason(season, t) })}
				onPress={showSeasons}
				style={{ gap: 0 }}
			>
				<AppText variant="headlineMedium">{formatSeason(season, t)}</AppText>
				<AppIcon name="menu-down" colour={palette.text} />
			</Touchable>
			<AppText variant="bodyMedium" isMuted>
				{formatSeasonTotals(matches, t)}
			</AppText>
		</Row>
	);
}
