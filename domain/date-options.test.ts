import { listDateOptions } from "./date-options";

describe("listDateOptions", () => {
	it("ends the days at the last of the month, with its weekday", () => {
		expect(listDateOptions("2028-02-09", "day", "en").at(-1)).toEqual({
			value: "2028-02-29",
			label: "Tue 29",
		});
	});

	it("moves the 31st to the last day of a shorter month", () => {
		expect(listDateOptions("2027-01-31", "month", "fr")[1]).toEqual({
			value: "2027-02-28",
			label: "Février",
		});
	});

	it("moves 29 February to the 28th in a common year", () => {
		expect(listDateOptions("2028-02-29", "year", "en")).toContainEqual({
			value: "2027-02-28",
			label: "2027",
		});
	});
});
