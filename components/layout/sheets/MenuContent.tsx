import { type ReactNode, useRef } from "react";
import { FlatList, Platform, View } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { ColourMark } from "@/components/ui/ColourMark";
import { AppText } from "@/components/ui/text/AppText";
import { DetailLine } from "@/components/ui/text/DetailLine";
import type { MenuItem, MenuRequest } from "@/contexts/sheet-context";
import { usePalette } from "@/hooks/use-palette";
import { CONTROL_HEIGHT, SPACING } from "@/theme/tokens";

/** Enough rows to fill the tallest sheet, which would otherwise grow after it opens. */
const INITIAL_ROW_COUNT = 20;
const ROWS_ABOVE_SELECTION = 3;
/** iOS has no trait for "menuitem", and would announce the row as plain text. */
const MENU_ITEM_ROLE = Platform.OS === "ios" ? "button" : "menuitem";

function MenuRow({ item, onClose }: { item: MenuItem; onClose: () => void }): ReactNode {
	const palette = usePalette();
	const emphasisColour = item.isDestructive ? palette.error : undefined;
	return (
		<Touchable
			role={item.isSelected === undefined ? MENU_ITEM_ROLE : "radio"}
			aria-checked={item.isSelected}
			aria-label={item.label}
			accessibilityHint={item.details}
			onPress={() => {
				onClose();
				item.onPress();
			}}
			style={[
				{
					minHeight: CONTROL_HEIGHT.main,
					gap: SPACING.lg,
					paddingHorizontal: SPACING.xl,
					paddingVertical: SPACING.sm,
				},
				item.isSelected && { backgroundColor: palette.raisedHigh },
			]}
		>
			{item.icon && <AppIcon name={item.icon} colour={emphasisColour ?? palette.mutedText} />}
			{item.colour !== undefined && <ColourMark shape="dot" colour={item.colour} />}
			<View style={{ flex: 1 }}>
				<AppText variant="titleSmall" colour={emphasisColour}>
					{item.label}
				</AppText>
				{item.details ? <DetailLine text={item.details} numberOfLines={2} /> : null}
			</View>
			{item.isSelected && <AppIcon name="check" colour={palette.primary} />}
		</Touchable>
	);
}

export function MenuContent({
	menu,
	onClose,
}: {
	menu: MenuRequest;
	onClose: () => void;
}): ReactNode {
	const listRef = useRef<FlatList<MenuItem>>(null);
	const items = menu.items.filter((item) => item !== false);
	const selectedIndex = items.findIndex((item) => item.isSelected);
	const firstVisibleIndex = Math.max(0, selectedIndex - ROWS_ABOVE_SELECTION);

	function scrollToSelection(): void {
		listRef.current?.scrollToOffset({
			offset: firstVisibleIndex * CONTROL_HEIGHT.main,
			animated: false,
		});
		// A list that is cut between two rows looks complete. Android keeps its indicator visible.
		listRef.current?.flashScrollIndicators();
	}

	return (
		<FlatList
			ref={listRef}
			data={items}
			initialNumToRender={firstVisibleIndex + INITIAL_ROW_COUNT}
			onLayout={scrollToSelection}
			persistentScrollbar
			renderItem={({ item }) => <MenuRow item={item} onClose={onClose} />}
		/>
	);
}
