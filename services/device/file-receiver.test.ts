import { File, Paths } from "expo-file-system";
import { Linking } from "react-native";
import type { PickedFile } from "../file-picker";
import { createDeviceFileReceiver } from "./file-receiver";

const file = new File(Paths.document, "Finale.kazoo");
const removeSubscription = jest.fn();

async function subscribe(initialUrl: string | null) {
	const addEventListener = jest.fn().mockReturnValue({ remove: removeSubscription });
	jest.spyOn(Linking, "getInitialURL").mockResolvedValue(initialUrl);
	jest.spyOn(Linking, "addEventListener").mockImplementation(addEventListener);

	const files: PickedFile[] = [];
	const unsubscribe = createDeviceFileReceiver().subscribeToFiles((received) =>
		files.push(received),
	);
	await Linking.getInitialURL();
	const emitUrl = (url: string) => addEventListener.mock.calls[0][1]({ url });
	return { files, emitUrl, unsubscribe };
}

beforeAll(() => file.writeSync(Uint8Array.of(0x7b, 0x7d)));

describe("subscribeToFiles", () => {
	it("passes the file that launched the app", async () => {
		const { files } = await subscribe(file.uri);

		expect(files[0].sizeBytes).toBe(2);
		expect(await files[0].readBytes()).toEqual(Uint8Array.of(0x7b, 0x7d));
	});

	it("passes a content URL that is opened later", async () => {
		const { files, emitUrl } = await subscribe(null);

		emitUrl("content://chat.provider/item/31");

		expect(files).toHaveLength(1);
	});

	it("ignores the link of a development build", async () => {
		const { files } = await subscribe("exp+kazoo://expo-development-client");

		expect(files).toHaveLength(0);
	});

	it("removes its subscription", async () => {
		const { unsubscribe } = await subscribe(null);

		unsubscribe();

		expect(removeSubscription).toHaveBeenCalledTimes(1);
	});
});

describe("a copy in the iOS inbox", () => {
	const copy = new File(Paths.document, "Inbox", "Finale.kazoo");

	beforeEach(() => copy.create({ intermediates: true, overwrite: true }));

	it("is kept when it launched the app", async () => {
		await subscribe(copy.uri);

		expect(copy.exists).toBe(true);
	});

	it("is deleted by the next ordinary launch", async () => {
		await subscribe(null);

		expect(copy.exists).toBe(false);
	});
});
