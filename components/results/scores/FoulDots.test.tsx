import { render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { FoulDots } from "./FoulDots";

describe("FoulDots with a foulThreshold of 3", () => {
	it.each([
		[0, 0],
		[2, 2],
		[3, 3],
		[4, 1],
	])("for a foulTotal of %i fills %i dots", async (foulTotal, expectedCount) => {
		await render(<FoulDots foulTotal={foulTotal} foulThreshold={3} colour="white" />);

		const filledDots = screen.container.queryAll(
			({ props }) => StyleSheet.flatten(props.style)?.backgroundColor === "white",
		);

		expect(filledDots).toHaveLength(expectedCount);
	});
});
