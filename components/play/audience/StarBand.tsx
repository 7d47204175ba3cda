import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AudienceFittedText, AudienceText } from "@/components/layout/audience/AudienceText";
import { AppIcon } from "@/components/ui/AppIcon";
import { Row } from "@/components/ui/Row";
import { useAudienceScale } from "@/contexts/audience-scale-context";
import { listAwardedStars } from "@/domain/results/result-labels";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import type { Match } from "@/models/match";
import { AUDIENCE_SIZE, SPACING } from "@/theme/tokens";

/** The stars that have been awarded so far. */
export function StarBand({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const { isLandscape } = useLayout();
	const scale = useAudienceScale();
	const stars = listAwardedStars(match, t);

	if (stars.length === 0) return null;
	return (
		<View
			style={{
				flexDirection: isLandscape ? "row" : "column",
				gap: SPACING.lg * scale,
				paddingHorizontal: 2 * SPACING.xl * scale,
				paddingVertical: SPACING.lg * scale,
			}}
		>
			{stars.map(({ label, player }) => (
				<Row
					key={label}
					accessible
					style={{ flex: isLandscape ? 1 : undefined, gap: SPACING.lg * scale }}
				>
					<AppIcon name="star" colour={palette.warning} size={AUDIENCE_SIZE.title * scale} />
					<View style={{ flex: 1, minHeight: AUDIENCE_SIZE.headline * scale }}>
						<AudienceText size="caption" isMuted>
							{label}
						</AudienceText>
						<AudienceFittedText text={player.playerName} maxSize="title" isCentred={false} />
					</View>
				</Row>
			))}
		</View>
	);
}
