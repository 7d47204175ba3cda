import { render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { FittedText } from "./FittedText";

describe("FittedText at a font scale of 2", () => {
	beforeEach(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 2 } }));

	it.each([
		[true, 32],
		[false, 20],
	])("with allowFontScaling %s has a size of %i", async (allowFontScaling, expectedSize) => {
		await render(
			<FittedText text="Low tide" maxFontSize={20} allowFontScaling={allowFontScaling} />,
		);

		expect(screen.getByText("Low tide")).toHaveStyle({ fontSize: expectedSize });
	});
});
