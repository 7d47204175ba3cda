import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppIcon } from "@/components/ui/AppIcon";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { ListRow } from "@/components/ui/lists/ListRow";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { useLanguage } from "@/contexts/language-context";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { formatRecentDate } from "@/domain/dates";
import { joinDetails } from "@/domain/labels";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { usePalette } from "@/hooks/use-palette";
import type { Theme } from "@/models/theme";
import { setThemeHidden } from "@/store/themes/theme-actions";
import { ICON_SIZE, SPACING } from "@/theme/tokens";

interface ThemeRowProps {
	theme: Theme;
	/** undefined for a theme that was never played. */
	lastPlayedAt: string | undefined;
	/** undefined outside selection mode. */
	isSelected: boolean | undefined;
	onToggle: (themeId: string) => void;
}

function LastPlayedDate({ timestamp }: { timestamp: string }): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const [nowMs] = useState(Date.now);
	const date = formatRecentDate(timestamp, nowMs, useLanguage());
	return (
		<Row style={{ gap: SPACING.xs }}>
			<AppIcon name="check" colour={palette.mutedText} size={ICON_SIZE.xs} />
			<AppText variant="bodyMedium" isMuted aria-label={t("themes.lastPlayed", { date })}>
				{date}
			</AppText>
		</Row>
	);
}

export function ThemeRow({ theme, lastPlayedAt, isSelected, onToggle }: ThemeRowProps): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const palette = usePalette();
	const categoryName = useAppState(
		(state) => state.categories.find(({ id }) => id === theme.categoryId)?.name,
	);
	const rowProps = {
		title: theme.text,
		details: joinDetails([theme.isHidden && t("themes.hidden"), categoryName]),
		isMuted: theme.isHidden,
		trailing: lastPlayedAt && !theme.isHidden && <LastPlayedDate timestamp={lastPlayedAt} />,
		// Also in selection mode: without it, releasing the long press that began it counts as a press.
		onLongPress: () => onToggle(theme.id),
	};

	if (isSelected === undefined) {
		return (
			<ListRow
				{...rowProps}
				onPress={() => navigation.navigate("ThemeEditor", { themeId: theme.id })}
				action={
					theme.isHidden && (
						<ActionButton
							variant="text"
							isAtRowEnd
							label={t("themes.unhide")}
							accessibleName={t("themes.unhideNamed", { theme: theme.text })}
							onPress={() => setThemeHidden(store, theme.id, false)}
						/>
					)
				}
			/>
		);
	}
	return (
		<ListRow
			{...rowProps}
			leading={
				<AppIcon
					name={isSelected ? "checkbox-marked" : "checkbox-blank-outline"}
					colour={isSelected ? palette.primary : palette.mutedText}
				/>
			}
			onPress={() => onToggle(theme.id)}
			accessibility={{ role: "checkbox", "aria-checked": isSelected }}
		/>
	);
}
