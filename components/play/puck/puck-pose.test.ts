import { getPuckPose } from "./puck-pose";

describe("getPuckPose", () => {
	it("starts edge-on, so that neither face shows", () => {
		expect(Math.cos(getPuckPose(0).angle)).toBeCloseTo(0);
	});

	it.each([
		[0, 0],
		[0.5, 1],
		[1, 0],
		[2, 0],
	])("at progress %d has height %d", (progress, expectedHeight) => {
		expect(getPuckPose(progress).height).toBeCloseTo(expectedHeight);
	});

	it.each([1, 1.15, 1.5, 1.85, 2])("shows the winner's face at landing progress %d", (progress) => {
		expect(Math.cos(getPuckPose(progress).angle)).toBeGreaterThan(0.5);
	});
});
