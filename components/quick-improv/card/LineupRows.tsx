import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { useAppStore } from "@/contexts/store-context";
import { splitIntoTeams } from "@/domain/quick-improv/rotation";
import { formatNameList } from "@/domain/quick-improv/run-labels";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import type { QuickScene } from "@/models/session";
import { swapPlayer } from "@/store/quick-improv/lineup-actions";
import { CARD_COLOURS } from "@/theme/palettes";
import { CORNER, SPACING } from "@/theme/tokens";

function TeamRow({ label, playerNames }: { label: string; playerNames: string[] }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const palette = usePalette();
	const { isTablet } = useLayout();
	useAnnouncement(t("actions.choose", { name: label, value: formatNameList(playerNames, t) }));

	return (
		<Row isWrapping style={{ justifyContent: "flex-end", paddingTop: SPACING.sm }}>
			<AppText
				variant={isTablet ? "bodyLarge" : "bodyMedium"}
				colour={CARD_COLOURS.mutedInk}
				style={{ flexGrow: 1 }}
			>
				{label}
			</AppText>
			{playerNames.map((name) => (
				<Touchable
					key={name}
					aria-label={t("groups.swap", { name })}
					onPress={() => swapPlayer(store, name)}
					style={{
						maxWidth: "100%",
						paddingHorizontal: SPACING.md,
						paddingVertical: SPACING.xs,
						borderRadius: CORNER.md,
						backgroundColor: CARD_COLOURS.ink,
					}}
				>
					<AppText
						variant={isTablet ? "titleLarge" : "titleSmall"}
						colour={palette.card}
						style={{ flexShrink: 1 }}
					>
						{name}
					</AppText>
				</Touchable>
			))}
		</Row>
	);
}

/** The players of `scene`. A press on a name swaps that player for the next one off stage. */
export function LineupRows({ scene }: { scene: QuickScene }): ReactNode {
	const { t } = useTranslation();
	const [firstTeam = [], secondTeam = []] = splitIntoTeams(scene.playerNames ?? [], scene.nature);

	if (firstTeam.length === 0) return null;
	if (secondTeam.length === 0)
		return <TeamRow label={t("groups.onStage")} playerNames={firstTeam} />;
	return (
		<>
			<TeamRow label={t("quick.side.starting")} playerNames={firstTeam} />
			<TeamRow label={t("quick.side.opposing")} playerNames={secondTeam} />
		</>
	);
}
