import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AudienceFittedText, AudienceText } from "@/components/layout/audience/AudienceText";
import { AppIcon } from "@/components/ui/AppIcon";
import { useAudienceScale } from "@/contexts/audience-scale-context";
import { listAwardedStars } from "@/domain/results/result-labels";
import { usePalette } from "@/hooks/use-palette";
import type { Match } from "@/models/match";
import { ICON_SIZE, SPACING } from "@/theme/tokens";

/** A star with its rank and its player, before the audience scale. */
const STAR_HEIGHT = 140;

/** The stars that have been awarded so far. */
export function StarBand({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const scale = useAudienceScale();
	const stars = listAwardedStars(match, t);

	if (stars.length === 0) return null;
	return (
		<View style={{ flexDirection: "row", gap: SPACING.md * scale, padding: SPACING.md * scale }}>
			{stars.map(({ label, player }) => (
				<View
					key={label}
					accessible
					style={{ flex: 1, alignItems: "center", minHeight: STAR_HEIGHT * scale }}
				>
					<AppIcon name="star" colour={palette.warning} size={ICON_SIZE.xl * scale} />
					<AudienceText size="caption" isMuted isCentred>
						{label}
					</AudienceText>
					<AudienceFittedText text={player.playerName} maxSize="title" />
				</View>
			))}
		</View>
	);
}
