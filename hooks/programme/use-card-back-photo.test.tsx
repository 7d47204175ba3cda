import { act, renderHook } from "@testing-library/react-native";
import { ServicesContext } from "@/contexts/services-context";
import { StoreContext } from "@/contexts/store-context";
import { createTestStore } from "@/test/launch-store";
import { useCardBackPhoto } from "./use-card-back-photo";

it("returns the URI of a missing photo once a restore has written its file", async () => {
	const cardBack = { id: "back-1", imageFileName: "back.jpg" };
	const { store, device } = createTestStore({ cardBacks: [cardBack] });
	const { result } = await renderHook(() => useCardBackPhoto(cardBack.id), {
		wrapper: ({ children }) => (
			<ServicesContext value={store.services}>
				<StoreContext value={store}>{children}</StoreContext>
			</ServicesContext>
		),
	});

	device.photos.set("back.jpg", "jpeg");
	await act(() => store.setState({ cardBacks: [cardBack] }));

	expect(result.current).toEqual({ photoUri: "file:///photos/back.jpg", isMissing: false });
});
