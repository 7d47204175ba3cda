import { render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { DisplayText } from "./DisplayText";

describe("DisplayText at a font scale of 2", () => {
	beforeEach(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 2 } }));

	it.each([
		{ fontSize: 15, expectedStyle: { fontSize: 30, lineHeight: 34 } },
		{ fontSize: 24, expectedStyle: { fontSize: 36, lineHeight: 41 } },
		{ fontSize: 60, expectedStyle: { fontSize: 60, lineHeight: 68 } },
	])(
		"caps both the size and the line height of $fontSize pt",
		async ({ fontSize, expectedStyle }) => {
			await render(<DisplayText fontSize={fontSize}>3:00</DisplayText>);

			expect(screen.getByText("3:00")).toHaveStyle(expectedStyle);
		},
	);

	it("keeps its size when allowFontScaling is false", async () => {
		await render(
			<DisplayText fontSize={15} allowFontScaling={false}>
				3:00
			</DisplayText>,
		);

		expect(screen.getByText("3:00")).toHaveStyle({ fontSize: 15 });
	});
});
