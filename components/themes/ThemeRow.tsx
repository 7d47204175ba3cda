import type { ReactNode } from "react";
import { AppIcon } from "@/components/ui/AppIcon";
import { ListRow } from "@/components/ui/ListRow";
import { useAppState } from "@/contexts/store-context";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { usePalette } from "@/hooks/use-palette";
import type { Theme } from "@/models/theme";

interface ThemeRowProps {
	theme: Theme;
	/** undefined outside selection mode. */
	isSelected: boolean | undefined;
	onToggle: (themeId: string) => void;
}

export function ThemeRow({ theme, isSelected, onToggle }: ThemeRowProps): ReactNode {
	const navigation = useAppNavigation();
	const palette = usePalette();
	const categories = useAppState((state) => state.categories);
	const rowText = {
		title: theme.text,
		details: categories.find(({ id }) => id === theme.categoryId)?.name,
	};

	if (isSelected === undefined) {
		return (
			<ListRow
				{...rowText}
				onPress={() => navigation.navigate("ThemeEditor", { themeId: theme.id })}
				onLongPress={() => onToggle(theme.id)}
			/>
		);
	}
	return (
		<ListRow
			{...rowText}
			leading={
				<AppIcon
					name={isSelected ? "checkbox-marked" : "checkbox-blank-outline"}
					colour={isSelected ? palette.primary : palette.mutedText}
				/>
			}
			onPress={() => onToggle(theme.id)}
			// Without this handler, releasing the long press that began the selection counts as a press.
			onLongPress={() => onToggle(theme.id)}
			accessibility={{ role: "checkbox", "aria-checked": isSelected }}
		/>
	);
}
