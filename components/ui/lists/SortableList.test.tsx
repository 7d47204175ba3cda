import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SortableList } from "./SortableList";

const DROP = { from: 0, to: 1 };

beforeEach(() => jest.useFakeTimers());

async function releaseFirstRow(drop = DROP) {
	const onReorder = jest.fn();
	await render(
		<GestureHandlerRootView>
			<SortableList
				data={[{ id: "first" }, { id: "second" }]}
				renderItem={({ item }) => <Text>{item.id}</Text>}
				onReorder={onReorder}
			/>
		</GestureHandlerRootView>,
	);
	await fireEvent(screen.getByText("first"), "dragEnd", drop);
	await act(() => jest.advanceTimersByTimeAsync(0));
	return onReorder;
}

const endDropAnimation = () => fireEvent(screen.getByText("first"), "reorder", DROP);
const runTimeouts = () => act(() => jest.advanceTimersByTimeAsync(1000));

describe("SortableList", () => {
	it("reports a drop that has no animation", async () => {
		const onReorder = await releaseFirstRow();

		await runTimeouts();

		expect(onReorder.mock.calls).toEqual([[DROP]]);
	});

	it("reports a drop once when its animation ends before the timeout", async () => {
		const onReorder = await releaseFirstRow();

		await endDropAnimation();
		await runTimeouts();

		expect(onReorder.mock.calls).toEqual([[DROP]]);
	});

	it("reports a drop once when its animation ends after the timeout", async () => {
		const onReorder = await releaseFirstRow();

		await runTimeouts();
		await endDropAnimation();

		expect(onReorder.mock.calls).toEqual([[DROP]]);
	});

	it("does not report a drop at the same index", async () => {
		const onReorder = await releaseFirstRow({ from: 0, to: 0 });

		await runTimeouts();

		expect(onReorder).not.toHaveBeenCalled();
	});
});
