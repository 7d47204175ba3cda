import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { FittedBox } from "./FittedBox";

jest.unmock("@/hooks/use-measured-size");

async function renderBox(): Promise<void> {
	await render(<FittedBox aspectRatio={0.5}>{(height) => <Text>{height}</Text>}</FittedBox>);
}

const getBox = () => screen.container.queryAll(({ props }) => props.onLayout)[0];

describe("FittedBox", () => {
	it("is empty before its first layout", async () => {
		await renderBox();

		expect(getBox()).toBeEmptyElement();
	});

	it.each([
		[100, 300, "200"],
		[400, 300, "300"],
	])("in %i × %i gives its content a height of %s", async (width, height, expectedHeight) => {
		await renderBox();

		await fireEvent.layout(getBox(), { width, height });

		expect(getBox()).toHaveTextContent(expectedHeight);
	});
});
