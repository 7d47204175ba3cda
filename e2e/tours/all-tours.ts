import { BACKUP_TOURS } from "./backup-tours";
import { FAULT_TOURS } from "./fault-tours";
import { IMPORT_TOURS } from "./import-tours";
import { MATCH_FILE_TOURS } from "./match-file-tours";
import { PLAY_TOURS } from "./play-tours";
import { PROGRAMME_TOURS } from "./programme-tours";
import { QUICK_IMPROV_TOURS } from "./quick-improv-tours";
import { RESULTS_TOURS } from "./results-tours";
import { SETTINGS_TOURS } from "./settings-tours";
import { THEMES_TOURS } from "./themes-tours";

export const ALL_TOURS = {
	...QUICK_IMPROV_TOURS,
	...THEMES_TOURS,
	...IMPORT_TOURS,
	...BACKUP_TOURS,
	...MATCH_FILE_TOURS,
	...SETTINGS_TOURS,
	...PROGRAMME_TOURS,
	...PLAY_TOURS,
	...RESULTS_TOURS,
	...FAULT_TOURS,
};
