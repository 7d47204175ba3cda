import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { useSheets } from "@/contexts/sheet-context";
import { useAppState, useAppStore } from "@/contexts/store-context";
import type { ThemeDraw } from "@/domain/quick-improv/draw";
import { selectQuickCategory, updateQuickOptions } from "@/store/quick-improv/quick-draw-actions";
import { hideDrawnTheme, saveTypedTheme } from "@/store/quick-improv/quick-theme-actions";
import { CARD_COLOURS } from "@/theme/palettes";

function DrawnThemeMenu({ draw: { theme, category } }: { draw: ThemeDraw }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const { showMenu } = useSheets();
	const isRandom = useAppState(selectQuickCategory) === undefined;
	const excludedIds = useAppState((state) => state.quickOptions.excludedCategoryIds);

	function showThemeMenu(): void {
		showMenu({
			title: theme.text,
			selectSource: (state) => state.sceneDraft.draw,
			items: [
				{
					label: t("quick.hideTheme"),
					icon: "eye-off-outline",
					onPress: () => hideDrawnTheme(store, theme.id),
				},
				isRandom &&
					category !== null && {
						label: t("quick.excludeCategory", { category: category.name }),
						icon: "filter-remove-outline",
						onPress: () =>
							updateQuickOptions(store, { excludedCategoryIds: [...excludedIds, category.id] }),
					},
			],
		});
	}

	return (
		<IconButton
			icon="dots-vertical"
			label={t("quick.themeMenu")}
			colour={CARD_COLOURS.ink}
			onPress={showThemeMenu}
		/>
	);
}

interface ThemeActionsProps {
	isTyping: boolean;
	onTypingChange: (isTyping: boolean) => void;
}

/** The buttons in the card's corner: type over the theme, then save it, or hide a drawn one. */
export function ThemeActions({ isTyping, onTypingChange }: ThemeActionsProps): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const { draw, typedText } = useAppState((state) => state.sceneDraft);

	function saveTheme(): void {
		onTypingChange(false);
		void saveTypedTheme(store);
	}

	return (
		<>
			<IconButton
				// The key cancels a press of Done when the input's blur has already closed it.
				key={String(isTyping)}
				icon={isTyping ? "check" : "pencil-outline"}
				label={t(isTyping ? "actions.done" : "quick.typeTheme")}
				colour={CARD_COLOURS.ink}
				onPress={() => onTypingChange(!isTyping)}
			/>
			{typedText === null && draw ? (
				<DrawnThemeMenu draw={draw} />
			) : (
				<IconButton
					icon="bookmark-plus-outline"
					label={t("quick.saveTheme")}
					colour={CARD_COLOURS.accent}
					isDisabled={!typedText?.trim()}
					onPress={saveTheme}
				/>
			)}
		</>
	);
}
