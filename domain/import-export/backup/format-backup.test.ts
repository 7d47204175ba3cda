import { EMPTY_STORED_DATA } from "@/models/stored-data";
import { TEST_NOW_MS } from "@/test/factories";
import { formatBackup } from "./format-backup";

describe("formatBackup", () => {
	it("starts with the format, its version and the creation time", () => {
		expect(formatBackup(EMPTY_STORED_DATA, {}, TEST_NOW_MS)).toMatch(
			/^{"format":"kazoo-backup","formatVersion":2,"createdAt":"2027-01-09T19:00:00.000Z",/,
		);
	});

	it("omits quickRun", () => {
		expect(JSON.parse(formatBackup(EMPTY_STORED_DATA, {}, TEST_NOW_MS))).not.toHaveProperty(
			"quickRun",
		);
	});

	it("omits a card back whose photo is missing", () => {
		const cardBacks = [
			{ id: "a", imageFileName: "a.jpg" },
			{ id: "b", imageFileName: "b.jpg" },
		];

		const text = formatBackup(
			{ ...EMPTY_STORED_DATA, cardBacks },
			{ "b.jpg": "/9j/" },
			TEST_NOW_MS,
		);

		expect(JSON.parse(text).cardBacks).toEqual([
			{ id: "b", imageFileName: "b.jpg", jpegBase64: "/9j/" },
		]);
	});

	it("records the unread collections and the number of missing photos", () => {
		const data = { ...EMPTY_STORED_DATA, cardBacks: [{ id: "a", imageFileName: "a.jpg" }] };

		expect(JSON.parse(formatBackup(data, {}, TEST_NOW_MS, ["themes"])).omissions).toEqual({
			unreadCollections: ["themes"],
			photoCount: 1,
		});
	});
});
