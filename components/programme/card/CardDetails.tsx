import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { useSheets } from "@/contexts/sheet-context";
import { useAppState } from "@/contexts/store-context";
import { formatCardDuration, formatPlayers } from "@/domain/labels";
import { findCardCategory } from "@/domain/themes/card-category";
import { useHasLargeText } from "@/hooks/use-has-large-text";
import { useLayout } from "@/hooks/use-layout";
import type { Improvisation } from "@/models/card";
import { CARD_COLOURS } from "@/theme/palettes";
import { CONTROL_HEIGHT, ICON_SIZE, SPACING, STROKE } from "@/theme/tokens";

interface CardDetailProps {
	label: string;
	value: string;
	hasInfoIcon?: boolean;
}

function CardDetail({ label, value, hasInfoIcon }: CardDetailProps): ReactNode {
	const { isShort } = useLayout();
	return (
		<View style={{ flexShrink: 1, minHeight: CONTROL_HEIGHT.regular }}>
			<Row style={{ gap: SPACING.xs, justifyContent: "flex-start" }}>
				<AppText variant="bodyMedium" colour={CARD_COLOURS.mutedInk}>
					{label}
				</AppText>
				{hasInfoIcon && (
					<AppIcon name="information-outline" colour={CARD_COLOURS.accent} size={ICON_SIZE.xs} />
				)}
			</Row>
			<AppText variant={isShort ? "labelLarge" : "titleMedium"} colour={CARD_COLOURS.ink}>
				{value}
			</AppText>
		</View>
	);
}

/** A category with a rule is a button that shows the rule. */
function CategoryDetail({ categoryName }: { categoryName: string | null }): ReactNode {
	const { t } = useTranslation();
	const { showDialog } = useSheets();
	const categories = useAppState((state) => state.categories);
	const category = findCardCategory(categories, { categoryName });
	const detail = { label: t("card.category"), value: categoryName ?? t("card.free") };

	if (!category?.rule) return <CardDetail {...detail} />;
	return (
		<Touchable
			aria-label={t("card.showRule", { category: category.name })}
			onPress={() =>
				showDialog({
					title: category.name,
					body: category.rule,
					actions: [],
					dismissLabel: t("actions.done"),
				})
			}
		>
			<CardDetail {...detail} hasInfoIcon />
		</Touchable>
	);
}

export function CardDetails({ card }: { card: Improvisation }): ReactNode {
	const { t } = useTranslation();
	const { isTablet, gutter } = useLayout();
	const hasLargeText = useHasLargeText();
	const durationWidth = isTablet ? "40%" : "30%";
	return (
		<Row
			isWrapping={hasLargeText}
			style={{
				alignItems: "flex-start",
				justifyContent: "space-between",
				columnGap: gutter,
				paddingTop: SPACING.sm,
				borderTopWidth: STROKE.hairline,
				borderColor: CARD_COLOURS.rule,
			}}
		>
			<View style={{ maxWidth: hasLargeText ? "100%" : "38%" }}>
				<CardDetail label={t("card.players")} value={formatPlayers(card, t)} />
			</View>
			<View style={{ flexShrink: 1 }}>
				<CategoryDetail categoryName={card.categoryName} />
			</View>
			<View style={{ maxWidth: hasLargeText ? "100%" : durationWidth }}>
				<CardDetail label={t("card.duration")} value={formatCardDuration(card, t)} />
			</View>
		</Row>
	);
}
