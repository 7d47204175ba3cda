import { type CardBack, DEFAULT_CARD_BACK_ID } from "@/models/card-back";
import type { PhotoPickResult } from "@/services/photo-picker";
import type { AppStore } from "@/store/app-store";
import { showNotice } from "@/store/notices";
import { updateSettings } from "@/store/settings/settings-actions";

export type CardBackPickResult =
	{ status: "added"; cardBackId: string } | Exclude<PhotoPickResult, { status: "picked" }>;

/** The photo is written before the card back that refers to it. */
async function addPickedCardBack(
	store: AppStore,
	pick: Promise<PhotoPickResult>,
): Promise<CardBackPickResult> {
	try {
		const result = await pick;
		if (result.status !== "picked") return result;

		const id = store.services.randomSource.createId();
		const cardBack: CardBack = { id, imageFileName: `${id}.webp` };
		await store.services.photoStore.writePhoto(cardBack.imageFileName, result.imageBase64);
		store.setState(({ cardBacks }) => ({ cardBacks: [...cardBacks, cardBack] }));
		return { status: "added", cardBackId: id };
	} catch {
		showNotice(store, { messages: [{ key: "cardBacks.addFailed" }] });
		return { status: "cancelled" };
	}
}

export function pickCardBack(store: AppStore): Promise<CardBackPickResult> {
	return addPickedCardBack(store, store.services.photoPicker.pickPhoto());
}

/** Adds the photo whose pick Android interrupted by destroying the app's activity. */
export async function recoverPendingCardBack(store: AppStore): Promise<void> {
	const result = await addPickedCardBack(store, store.services.photoPicker.getPendingPhoto());
	if (result.status === "added") showNotice(store, { messages: [{ key: "cardBacks.recovered" }] });
}

export async function deleteCardBack(store: AppStore, cardBack: CardBack): Promise<void> {
	try {
		await store.services.photoStore.deletePhoto(cardBack.imageFileName);
	} catch {
		showNotice(store, { messages: [{ key: "cardBacks.deleteFailed" }] });
		return;
	}
	store.setState(({ cardBacks }) => ({
		cardBacks: cardBacks.filter(({ id }) => id !== cardBack.id),
	}));
	if (store.getState().settings.defaultCardBackId === cardBack.id) {
		updateSettings(store, { defaultCardBackId: DEFAULT_CARD_BACK_ID });
	}
}
