import { assignRole } from "./column-roles";

describe("assignRole", () => {
	it("takes the role from the column that had it", () => {
		expect(assignRole(["theme", "category", null], 2, "category")).toEqual([
			"theme",
			null,
			"category",
		]);
	});

	it("lets several columns hold themes", () => {
		expect(assignRole(["theme", "category"], 1, "theme")).toEqual(["theme", "theme"]);
	});
});
