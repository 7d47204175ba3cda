import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { useLanguage } from "@/contexts/language-context";
import { useSheets } from "@/contexts/sheet-context";
import { formatShortDate } from "@/domain/dates";
import { joinDetails } from "@/domain/labels";
import { useMatchMenuItems } from "@/hooks/programme/use-match-menu-items";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { usePalette } from "@/hooks/use-palette";
import type { Match } from "@/models/match";
import { CONTROL_HEIGHT, SPACING, STROKE } from "@/theme/tokens";
import { MatchScoreBar } from "./MatchScoreBar";
import { MatchStatusBadge } from "./MatchStatusBadge";

export function MatchRow({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const language = useLanguage();
	const palette = usePalette();
	const navigation = useAppNavigation();
	const { showMenu } = useSheets();
	const { sendItem, duplicateItem, deleteItem } = useMatchMenuItems(match);

	return (
		<View style={{ flexGrow: 1, borderBottomWidth: STROKE.hairline, borderColor: palette.divider }}>
			<Touchable
				onPress={() => navigation.navigate("Match", { matchId: match.id })}
				style={{
					flexGrow: 1,
					flexDirection: "column",
					alignItems: "stretch",
					justifyContent: "space-between",
					paddingTop: SPACING.md,
					paddingBottom: SPACING.lg,
				}}
			>
				<View style={{ gap: SPACING.hair, paddingRight: CONTROL_HEIGHT.regular }}>
					<AppText variant="titleMedium">{match.title}</AppText>
					<Row isWrapping style={{ rowGap: SPACING.hair }}>
						<MatchStatusBadge match={match} />
						<AppText variant="bodyMedium" isMuted>
							{joinDetails([
								match.copiedFromId !== null && t("matches.restoredCopy"),
								formatShortDate(match.date, language),
								match.venue,
							])}
						</AppText>
					</Row>
				</View>
				<MatchScoreBar match={match} />
			</Touchable>
			{/* A sibling of the row's control, since a screen reader cannot reach a nested one. */}
			<View style={{ position: "absolute", top: SPACING.sm, right: 0 }}>
				<IconButton
					icon="dots-vertical"
					label={t("actions.moreFor", { name: match.title })}
					colour={palette.mutedText}
					onPress={() =>
						showMenu({ title: match.title, items: [sendItem, duplicateItem, deleteItem] })
					}
				/>
			</View>
		</View>
	);
}
