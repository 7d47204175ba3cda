import type { ThemeFilter } from "@/domain/themes/search-themes";
import { useAppNavigation } from "@/hooks/use-app-navigation";

/** Returns a function that opens the editor on a new theme, in the category of `filter`. */
export function useAddTheme({ category }: ThemeFilter): (text?: string) => void {
	const navigation = useAppNavigation();
	const categoryId = category.kind === "category" ? category.categoryId : null;
	return (text) => navigation.navigate("ThemeEditor", { categoryId, text });
}
