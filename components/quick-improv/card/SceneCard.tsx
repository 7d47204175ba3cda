import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { RefereeCard } from "@/components/programme/card/RefereeCard";
import { AppIcon } from "@/components/ui/AppIcon";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { joinDetails } from "@/domain/labels";
import { hasEnoughPlayers } from "@/domain/programme/card-content";
import { listTeamSizes } from "@/domain/quick-improv/quick-scene";
import { formatScenePlayers } from "@/domain/quick-improv/run-labels";
import { useSceneCategory } from "@/hooks/quick-improv/use-quick-scene";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useLayout } from "@/hooks/use-layout";
import type { QuickScene } from "@/models/session";
import { CARD_COLOURS, LIGHT_PALETTE } from "@/theme/palettes";
import { ICON_SIZE, SPACING } from "@/theme/tokens";
import { LineupRows } from "./LineupRows";
import { SuggestionRows } from "./SuggestionRows";
import { ThemeActions } from "./ThemeActions";
import { ThemeInput } from "./ThemeInput";

function PlayerShortage({ scene }: { scene: QuickScene }): ReactNode {
	const { t } = useTranslation();
	const category = useSceneCategory();
	const [players = 0] = listTeamSizes(scene);

	if (!category || hasEnoughPlayers(players, category)) return null;
	return (
		<Row role="alert" style={{ paddingTop: SPACING.sm }}>
			<AppIcon name="alert-outline" colour={LIGHT_PALETTE.warning} size={ICON_SIZE.sm} />
			<AppText variant="labelMedium" colour={CARD_COLOURS.ink} style={{ flex: 1 }}>
				{t(`quick.needsPlayers.${scene.nature}`, {
					category: category.name,
					minimum: category.minPlayerCount,
				})}
			</AppText>
		</Row>
	);
}

interface SceneCardProps {
	scene: QuickScene;
	/** Offers to type over the theme, to save it or to hide it. */
	isEditable?: boolean;
}

/** The referee's card of the next quick improvisation, with its suggestions and its players. */
export function SceneCard({ scene, isEditable }: SceneCardProps): ReactNode {
	const { t } = useTranslation();
	const [isTyping, setIsTyping] = useState(false);
	// On a short screen the card scrolls, and the names matter more than its details.
	const { isShort } = useLayout();
	const lineup = <LineupRows scene={scene} />;
	useAnnouncement(isTyping ? null : joinDetails([scene.themeText, scene.categoryName]));

	return (
		<RefereeCard
			card={{ ...scene, playersLabel: formatScenePlayers(scene, t) }}
			blankText={t("quick.noTheme")}
			actions={isEditable && <ThemeActions isTyping={isTyping} onTypingChange={setIsTyping} />}
			themeInput={isTyping && <ThemeInput onClose={() => setIsTyping(false)} />}
			hasCategoryInTitle={isShort && !isEditable}
			belowTheme={
				<>
					{isShort && lineup}
					<SuggestionRows suggestions={scene.suggestions} />
				</>
			}
			belowDetails={
				<>
					<PlayerShortage scene={scene} />
					{!isShort && lineup}
				</>
			}
		/>
	);
}
