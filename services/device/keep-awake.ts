import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import type { KeepAwake } from "../keep-awake";
import { ignoreRejection } from "./ignore-rejection";

export function createDeviceKeepAwake(): KeepAwake {
	let lockCount = 0;

	return {
		acquireLock() {
			// Tags are a set, not a counter: releasing a shared tag would release every lock.
			lockCount += 1;
			const tag = `kazoo-lock-${lockCount}`;
			const activation = activateKeepAwakeAsync(tag);
			ignoreRejection(activation);
			// A deactivation that completes before its activation would leave the screen on.
			return () => ignoreRejection(activation.then(() => deactivateKeepAwake(tag)));
		},
	};
}
