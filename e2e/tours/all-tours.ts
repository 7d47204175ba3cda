import { FAULT_TOURS } from "./fault-tours";
import { LIBRARY_TOURS } from "./library-tours";
import { MATCH_TOURS } from "./match-tours";
import { PLAY_TOURS } from "./play-tours";
import { QUICK_TOURS } from "./quick-tours";

export const ALL_TOURS = {
	...QUICK_TOURS,
	...LIBRARY_TOURS,
	...MATCH_TOURS,
	...PLAY_TOURS,
	...FAULT_TOURS,
};
