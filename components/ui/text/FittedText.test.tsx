import { fireEvent, render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { FittedText } from "./FittedText";

jest.unmock("@/hooks/use-measured-size");

async function renderInBox(height: number, fontScale: number, allowFontScaling?: boolean) {
	Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
	await render(<FittedText text="Fog" maxFontSize={60} allowFontScaling={allowFontScaling} />);
	const [box] = screen.container.queryAll(({ props }) => props.onLayout);
	await fireEvent.layout(box, { width: 300, height });
}

describe("FittedText", () => {
	it.each([
		[24, 20],
		[200, 60],
	])("in a box %i high has a size of %i", async (height, expectedSize) => {
		await renderInBox(height, 1);

		expect(screen.getByText("Fog")).toHaveStyle({ fontSize: expectedSize });
	});

	it("outgrows its box to follow the font scale", async () => {
		await renderInBox(24, 2);

		expect(screen.getByText("Fog")).toHaveStyle({ fontSize: 32 });
	});

	it("ignores the font scale when allowFontScaling is false", async () => {
		await renderInBox(24, 2, false);

		expect(screen.getByText("Fog")).toHaveStyle({ fontSize: 20 });
	});
});
