import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { StackRoutes } from "@/app/navigation/routes";
import { FormLayout } from "@/components/layout/FormLayout";
import { CardFields } from "@/components/programme/card/CardFields";
import { RefereeCard } from "@/components/programme/card/RefereeCard";
import { useAppStore } from "@/contexts/store-context";
import { formatPeriodName } from "@/domain/labels";
import { findCard } from "@/domain/match-queries";
import { collapseWhitespace } from "@/domain/text";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useForm } from "@/hooks/use-form";
import { useLayout } from "@/hooks/use-layout";
import { BLANK_CARD_CONTENT, type CardContent, cardContentSchema } from "@/models/card";
import type { Match } from "@/models/match";
import { addCard, editCard } from "@/store/programme/programme-actions";
import { SPACING } from "@/theme/tokens";

const MAX_PREVIEW_HEIGHT = 580;

export function CardEditorScreen({
	match,
	cardId,
	period,
}: StackRoutes["CardEditor"] & { match: Match }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const { isTablet, isTwoColumn, gutter } = useLayout();
	const hasPreview = isTablet && isTwoColumn;
	const card = cardId ? findCard(match, cardId) : undefined;

	function saveCard(input: CardContent): void {
		const content = { ...input, themeText: collapseWhitespace(input.themeText) };
		if (card) editCard(store, match.id, card.id, content);
		else addCard(store, match.id, content, period);
		navigation.goBack();
	}

	const form = useForm<CardContent, CardContent>({
		schema: cardContentSchema,
		initialValues: card ?? BLANK_CARD_CONTENT,
		onSubmit: saveCard,
	});

	return (
		<FormLayout
			title={t(card ? "programme.editCard" : "programme.newCard")}
			subtitle={formatPeriodName(match, period, t)}
			form={form}
			isSingleColumn={!hasPreview}
		>
			<View style={{ flexGrow: 1, flexDirection: "row", gap: gutter }}>
				{hasPreview && (
					<View aria-hidden style={{ flex: 1, maxHeight: MAX_PREVIEW_HEIGHT }}>
						<RefereeCard card={form.values} />
					</View>
				)}
				<View style={{ flex: 1, gap: SPACING.md }}>
					<CardFields match={match} form={form} />
				</View>
			</View>
		</FormLayout>
	);
}
