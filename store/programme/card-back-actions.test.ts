import type { PhotoPickResult } from "@/services/photo-picker";
import type { AppStore } from "@/store/app-store";
import { updateSettings } from "@/store/settings/settings-actions";
import type { FakeDevice } from "@/test/fakes/fake-services";
import { createTestStore } from "@/test/launch-store";
import { deleteCardBack, pickCardBack, recoverPendingCardBack } from "./card-back-actions";

const PICKED_PHOTO: PhotoPickResult = { status: "picked", imageBase64: "anBlZw==" };

let device: FakeDevice;
let store: AppStore;

beforeEach(() => {
	({ store, device } = createTestStore({}, { nextPhoto: PICKED_PHOTO }));
});

function listCardBackPhotos(): (string | undefined)[] {
	return store.getState().cardBacks.map(({ imageFileName }) => device.photos.get(imageFileName));
}

describe("pickCardBack", () => {
	it("adds a card back that refers to a copy of the photo", async () => {
		await pickCardBack(store);

		expect(listCardBackPhotos()).toEqual(["anBlZw=="]);
	});

	it.each<PhotoPickResult>([{ status: "cancelled" }, { status: "denied", canAskAgain: true }])(
		"adds nothing when the pick is $status",
		async (pickResult) => {
			device.nextPhoto = pickResult;

			await pickCardBack(store);

			expect(store.getState().cardBacks).toEqual([]);
		},
	);

	it("shows a notice instead of adding a card back when writePhoto rejects", async () => {
		store.services.photoStore.writePhoto = () => Promise.reject(new Error("write rejected"));

		await pickCardBack(store);

		expect(store.getState()).toMatchObject({
			cardBacks: [],
			notices: [{ messages: [{ key: "cardBacks.addFailed" }] }],
		});
	});
});

describe("recoverPendingCardBack", () => {
	it("adds the pending photo", async () => {
		device.pendingPhoto = { status: "picked", imageBase64: "cGVuZGluZw==" };

		await recoverPendingCardBack(store);

		expect(listCardBackPhotos()).toEqual(["cGVuZGluZw=="]);
	});

	it("changes nothing without a pending photo", async () => {
		await recoverPendingCardBack(store);

		expect(store.getState()).toMatchObject({ cardBacks: [], notices: [] });
	});
});

describe("deleteCardBack", () => {
	const CARD_BACK = { id: "photo-1", imageFileName: "photo-1.jpg" };

	beforeEach(() => {
		device.photos.set("photo-1.jpg", "anBlZw==");
		store.setState({ cardBacks: [CARD_BACK] });
	});

	it("removes the card back with its photo", async () => {
		await deleteCardBack(store, CARD_BACK);

		expect(store.getState().cardBacks).toEqual([]);
		expect(device.photos.size).toBe(0);
	});

	it.each([
		["photo-1", "stripes"],
		["curtain", "curtain"],
	])("leaves defaultCardBackId %s as %s", async (defaultCardBackId, expectedId) => {
		updateSettings(store, { defaultCardBackId });

		await deleteCardBack(store, CARD_BACK);

		expect(store.getState().settings.defaultCardBackId).toBe(expectedId);
	});

	it("keeps the card back and shows a notice when deletePhoto rejects", async () => {
		store.services.photoStore.deletePhoto = () => Promise.reject(new Error("delete rejected"));

		await deleteCardBack(store, CARD_BACK);

		expect(store.getState()).toMatchObject({
			cardBacks: [CARD_BACK],
			notices: [{ messages: [{ key: "cardBacks.deleteFailed" }] }],
		});
	});
});
