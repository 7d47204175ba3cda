import { type ReactNode, useRef, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import ReorderableList, {
	type ReorderableListProps,
	type ReorderableListReorderEvent,
	useReorderableDrag,
} from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";
import { createRequiredContext } from "@/contexts/create-required-context";
import { useServices } from "@/contexts/services-context";

const ACTIVATION_DISTANCE = 10;
const DROP_ANIMATION_MS = 200;

const [IsTouchedContext, useIsTouched] =
	createRequiredContext<SharedValue<boolean>>("IsTouchedContext");

/** Returns the function that lifts the calling row of a SortableList. */
export function useStartDrag(): () => void {
	const { haptics } = useServices();
	const isTouched = useIsTouched();
	const liftRow = useReorderableDrag();

	return () => {
		// The press event of a tap can arrive after the release, and the row would stay lifted.
		if (!isTouched.get()) return;
		haptics.triggerHaptic("selection");
		liftRow();
	};
}

/** A list whose rows are dragged. It calls `onReorder` once for each drop at a new index. */
export function SortableList<Item extends { id: string }>({
	onReorder,
	...listProps
}: ReorderableListProps<Item>): ReactNode {
	const isTouched = useSharedValue(false);
	const dropTimeoutId = useRef<ReturnType<typeof setTimeout>>(undefined);
	const isDropCommitted = useRef(false);
	// Part of each row's key: a row keeps its drag offset until it remounts.
	const [dropCount, setDropCount] = useState(0);

	const [panGesture] = useState(() => {
		function clearIsTouched(): void {
			"worklet";
			isTouched.set(false);
		}
		// Without `activeOffsetY`, the pan competes with the iOS back swipe.
		return Gesture.Pan()
			.activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
			.onTouchesDown(() => {
				"worklet";
				isTouched.set(true);
			})
			.onTouchesUp(clearIsTouched)
			.onTouchesCancelled(clearIsTouched);
	});

	function commitDrop(drop: ReorderableListReorderEvent): void {
		setDropCount((count) => count + 1);
		clearTimeout(dropTimeoutId.current);
		if (!isDropCommitted.current) onReorder(drop);
		isDropCommitted.current = true;
	}

	/**
	 * The library calls its `onReorder` when the drop animation ends. A row released exactly on its
	 * new offset has no animation, so this timeout commits that drop.
	 */
	function startDropTimeout(drop: ReorderableListReorderEvent): void {
		isDropCommitted.current = false;
		dropTimeoutId.current = setTimeout(() => commitDrop(drop), 2 * DROP_ANIMATION_MS);
	}

	return (
		<IsTouchedContext value={isTouched}>
			<ReorderableList
				{...listProps}
				keyExtractor={(item) => `${item.id}:${dropCount}`}
				animationDuration={DROP_ANIMATION_MS}
				// @ts-expect-error The library needs a builder gesture, but names the type of a hook gesture.
				panGesture={panGesture}
				onDragEnd={(drop) => {
					"worklet";
					if (drop.from !== drop.to) scheduleOnRN(startDropTimeout, drop);
				}}
				onReorder={commitDrop}
			/>
		</IsTouchedContext>
	);
}
