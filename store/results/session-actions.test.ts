import { createTestSession } from "@/test/factories";
import { createTestStore } from "@/test/launch-store";
import { clearSessions, deleteSession } from "./session-actions";

describe("clearSessions", () => {
	it("removes the Undo of an earlier deleteSession", () => {
		const session = createTestSession();
		const { store } = createTestStore({
			sessionsByMonth: { "2027-01": [session, createTestSession({ id: "session-2" })] },
		});
		deleteSession(store, session);

		clearSessions(store);

		expect(store.getState().notices).toEqual([]);
	});
});
