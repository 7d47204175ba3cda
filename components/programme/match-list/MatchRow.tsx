import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { DetailLine } from "@/components/ui/text/DetailLine";
import { useLanguage } from "@/contexts/language-context";
import { useSheets } from "@/contexts/sheet-context";
import { formatShortDate } from "@/domain/dates";
import { joinDetails } from "@/domain/labels";
import { useMatchMenuItems } from "@/hooks/programme/use-match-menu-items";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { usePalette } from "@/hooks/use-palette";
import type { Match } from "@/models/match";
import { CONTROL_HEIGHT, CORNER, SPACING } from "@/theme/tokens";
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
		<View style={{ flexGrow: 1 }}>
			<Touchable
				onPress={() => navigation.navigate("Match", { matchId: match.id })}
				style={{
					flexGrow: 1,
					flexDirection: "column",
					alignItems: "stretch",
					justifyContent: "space-between",
					paddingVertical: SPACING.md,
				}}
			>
				<View style={{ gap: SPACING.xs }}>
					<AppText variant="titleMedium" style={{ paddingRight: CONTROL_HEIGHT.regular }}>
						{match.title}
					</AppText>
					<Row isWrapping style={{ rowGap: SPACING.hair }}>
						<MatchStatusBadge match={match} />
						<DetailLine
							text={joinDetails([
								match.copiedFromId !== null && t("matches.restoredCopy"),
								formatShortDate(match.date, language),
								match.venue,
							])}
						/>
					</Row>
				</View>
				<MatchScoreBar match={match} />
			</Touchable>
			{/* A sibling of the row's control, since a screen reader cannot reach a nested one. */}
			<Touchable
				aria-label={t("actions.moreFor", { name: match.title })}
				onPress={() =>
					showMenu({ title: match.title, items: [sendItem, duplicateItem, deleteItem] })
				}
				style={{
					position: "absolute",
					top: 0,
					right: 0,
					justifyContent: "flex-end",
					borderRadius: CORNER.md,
				}}
			>
				<AppIcon name="dots-vertical" colour={palette.mutedText} />
			</Touchable>
		</View>
	);
}
