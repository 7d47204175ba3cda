import type { en } from "../en";
import { common } from "./common";
import { home } from "./home";
import { backup } from "./import-export/backup";
import { documents } from "./import-export/documents";
import { fileImport } from "./import-export/import";
import { matchFile } from "./import-export/match-file";
import { launch } from "./launch";
import { play } from "./play";
import { programme } from "./programme";
import { quickImprov } from "./quick-improv";
import { results } from "./results";
import { settings } from "./settings";
import { themes } from "./themes";
import { timer } from "./timer";

export const fr: typeof en = {
	...common,
	...timer,
	...quickImprov,
	...themes,
	...programme,
	...play,
	...results,
	...settings,
	...home,
	...launch,
	...fileImport,
	...backup,
	...matchFile,
	...documents,
};
