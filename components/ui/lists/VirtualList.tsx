import { useScrollToTop } from "@react-navigation/native";
import { type ReactNode, useRef } from "react";
import { FlatList, type FlatListProps } from "react-native";
import { SPACING } from "@/theme/tokens";

/** A FlatList that keeps few rows mounted, so that its cost does not grow with its data. */
export function VirtualList<Item extends { id: string }>({
	contentContainerStyle,
	...listProps
}: FlatListProps<Item>): ReactNode {
	const listRef = useRef<FlatList<Item>>(null);
	useScrollToTop(listRef);
	return (
		<FlatList
			ref={listRef}
			keyExtractor={(item) => item.id}
			windowSize={5}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			contentContainerStyle={[{ flexGrow: 1, paddingBottom: SPACING.lg }, contentContainerStyle]}
			{...listProps}
		/>
	);
}
