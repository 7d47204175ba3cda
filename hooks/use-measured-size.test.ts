import { act, renderHook } from "@testing-library/react-native";
import type { LayoutChangeEvent } from "react-native";
import { useMeasuredSize } from "./use-measured-size";

jest.unmock("./use-measured-size");

async function renderMeasuredSize() {
	const { result } = await renderHook(useMeasuredSize);
	return {
		getSize: () => result.current[0],
		sendLayout: (width: number, height: number) =>
			act(() =>
				result.current[1]({ nativeEvent: { layout: { width, height } } } as LayoutChangeEvent),
			),
	};
}

describe("useMeasuredSize", () => {
	it("returns the size of the latest layout", async () => {
		const { getSize, sendLayout } = await renderMeasuredSize();
		await sendLayout(300, 200);

		await sendLayout(300, 150);

		expect(getSize()).toEqual({ width: 300, height: 150 });
	});

	it("keeps the same object when a covered view returns with its previous size", async () => {
		const { getSize, sendLayout } = await renderMeasuredSize();
		await sendLayout(300, 200);
		const expectedSize = getSize();

		await sendLayout(0, 0);
		await sendLayout(300, 200);

		expect(getSize()).toBe(expectedSize);
	});
});
