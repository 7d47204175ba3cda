import type { ParseKeys, TFunction } from "i18next";

/** Text that is translated when it is displayed. */
export interface Message {
	key: ParseKeys;
	values?: Record<string, string | number>;
}

export function translateMessage({ key, values = {} }: Message, t: TFunction): string {
	return t(key, values);
}
