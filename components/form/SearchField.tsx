import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { Row } from "@/components/ui/Row";
import { usePalette } from "@/hooks/use-palette";
import { CONTROL_HEIGHT, CORNER, SPACING } from "@/theme/tokens";
import { TYPE_SCALE } from "@/theme/type-scale";
import { getSelectionColours } from "./selection-colours";

interface SearchFieldProps {
	label: string;
	placeholder?: string;
	query: string;
	onChange: (query: string) => void;
}

/** Unlike Paper's Searchbar, its only button is thumb-sized and exists only when there is text to clear. */
export function SearchField({
	label,
	placeholder = label,
	query,
	onChange,
}: SearchFieldProps): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const { fontFamily, fontSize } = TYPE_SCALE.bodyLarge;
	return (
		<Row
			style={{ paddingLeft: SPACING.lg, borderRadius: CORNER.xl, backgroundColor: palette.raised }}
		>
			<AppIcon name="magnify" colour={palette.mutedText} />
			<TextInput
				role="searchbox"
				aria-label={label}
				placeholder={placeholder}
				placeholderTextColor={palette.mutedText}
				{...getSelectionColours(palette.primary)}
				value={query}
				onChangeText={onChange}
				autoCorrect={false}
				returnKeyType="search"
				style={{
					flex: 1,
					minWidth: 0,
					minHeight: CONTROL_HEIGHT.regular,
					fontFamily,
					fontSize,
					color: palette.text,
				}}
			/>
			{query !== "" && (
				<IconButton icon="close" label={t("themes.clearSearch")} onPress={() => onChange("")} />
			)}
		</Row>
	);
}
