import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import type { StackRoutes } from "@/app/navigation/routes";
import { FieldMessage } from "@/components/form/FieldMessage";
import { FormLayout } from "@/components/layout/FormLayout";
import { CardFields } from "@/components/programme/editor/CardFields";
import { ThemeCard } from "@/components/programme/editor/ThemeCard";
import { Columns } from "@/components/ui/Columns";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { formatPeriodName, joinDetails } from "@/domain/labels";
import { findCard, getCardNumber } from "@/domain/match-queries";
import { getNextEditorTarget } from "@/domain/programme/add-cards";
import { setTheme } from "@/domain/programme/card-content";
import { collapseWhitespace } from "@/domain/text";
import { findCardCategory } from "@/domain/themes/card-category";
import { useThemeUsage } from "@/hooks/programme/use-theme-usage";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useForm } from "@/hooks/use-form";
import { useLayout } from "@/hooks/use-layout";
import { BLANK_CARD_CONTENT, type CardContent, cardContentSchema } from "@/models/card";
import type { Match } from "@/models/match";
import type { Theme } from "@/models/theme";
import {
	addCard,
	checkCardLimit,
	drawCardTheme,
	editCard,
} from "@/store/programme/programme-actions";

export function CardEditorScreen({
	match,
	cardId,
	period,
	selection,
}: StackRoutes["CardEditor"] & { match: Match }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const { isTablet, isLandscape } = useLayout();
	const categories = useAppState((state) => state.categories);
	const describeUsage = useThemeUsage(match, cardId);
	const card = cardId ? findCard(match, cardId) : undefined;
	const matchId = match.id;

	/** Returns the match with the saved card. */
	function saveCard(input: CardContent): Match {
		const content = { ...input, themeText: collapseWhitespace(input.themeText) };
		if (card) editCard(store, matchId, card.id, content);
		else addCard(store, matchId, content, period);
		return store.getState().matchesById[matchId] ?? match;
	}

	function saveAndClose(input: CardContent): void {
		saveCard(input);
		navigation.goBack();
	}

	function saveAndOpenNext(input: CardContent): void {
		const savedMatch = saveCard(input);
		const target = getNextEditorTarget(savedMatch, { period, cardId });
		if (target.cardId === undefined && !checkCardLimit(store, savedMatch, 1)) navigation.goBack();
		else navigation.replace("CardEditor", { matchId, ...target });
	}

	const form = useForm<CardContent, CardContent>({
		schema: cardContentSchema,
		initialValues: card ?? BLANK_CARD_CONTENT,
		onSubmit: saveAndClose,
	});
	const { values, updateValues, getError } = form;

	const applySelectedTheme = useEffectEvent((theme: Theme) =>
		updateValues(setTheme(values, theme, categories)),
	);
	useEffect(() => {
		if (selection) applySelectedTheme(selection.theme);
	}, [selection]);

	function drawTheme(): void {
		const themeText = drawCardTheme(store, match, values);
		if (themeText !== null) updateValues({ themeText });
	}

	function openThemePicker(): void {
		const categoryId = findCardCategory(categories, values)?.id;
		navigation.navigate("ThemePicker", { matchId, period, cardId, categoryId });
	}

	return (
		<FormLayout
			title={t(card ? "programme.editCard" : "programme.newCard")}
			subtitle={joinDetails([
				formatPeriodName(match, period, t),
				card && t("cardEditor.cardNumber", { cardNumber: getCardNumber(match, card) }),
			])}
			form={form}
			isSingleColumn={!isLandscape}
			buttons={[
				{ label: t("cardEditor.saveAndNext"), onPress: () => form.submitTo(saveAndOpenNext) },
				{ label: t("actions.save"), icon: "check", variant: "filled", onPress: form.submit },
			]}
		>
			<Columns
				isStacked={!isLandscape}
				isFullHeight={isTablet}
				first={
					<>
						<ThemeCard
							card={values}
							error={getError("themeText")}
							usage={describeUsage(values.themeText)}
							onChange={(themeText) => updateValues({ themeText })}
							onDraw={drawTheme}
							onBrowse={openThemePicker}
						/>
						<FieldMessage error={getError("themeText")} />
					</>
				}
				second={<CardFields form={form} />}
			/>
		</FormLayout>
	);
}
