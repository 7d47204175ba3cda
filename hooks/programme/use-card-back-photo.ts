import { useServices } from "@/contexts/services-context";
import { useAppState } from "@/contexts/store-context";

interface CardBackPhoto {
	/** null for a built-in or deleted card back, and when the file is missing. */
	photoUri: string | null;
	isMissing: boolean;
}

export function useCardBackPhoto(cardBackId: string): CardBackPhoto {
	const { photoStore } = useServices();
	const cardBack = useAppState((state) => state.cardBacks.find(({ id }) => id === cardBackId));
	// A selector runs again after each store change, such as a restore that wrote the file.
	// The React Compiler would cache the same call in the render body.
	const photoUri = useAppState(() =>
		cardBack ? photoStore.getPhotoUri(cardBack.imageFileName) : null,
	);
	return { photoUri, isMissing: cardBack !== undefined && photoUri === null };
}
