import type { en } from "../en";
import { common } from "./common";
import { documents } from "./documents";
import { matches } from "./matches";
import { play } from "./play";
import { quick } from "./quick";
import { settings } from "./settings";
import { shell } from "./shell";
import { themes } from "./themes";
import { transfer } from "./transfer";

export const fr: typeof en = {
	...common,
	...documents,
	...matches,
	...play,
	...quick,
	...settings,
	...shell,
	...themes,
	...transfer,
};
