import { isolateText } from "@/i18n/isolate-text";

/** The result of the `html` tag, which other templates insert without escaping it again. */
export interface Html {
	readonly markup: string;
}

/** null renders nothing, for optional content. */
type HtmlValue = Html | string | number | null | HtmlValue[];

function escapeText(text: string): string {
	return text
		.replaceAll("&", "&amp;")
		.replaceAll("<", "&lt;")
		.replaceAll(">", "&gt;")
		.replaceAll('"', "&quot;")
		.replaceAll("'", "&#39;");
}

function serializeValue(value: HtmlValue): string {
	if (value === null) return "";
	if (Array.isArray(value)) return value.map(serializeValue).join("");
	return typeof value === "object" ? value.markup : escapeText(isolateText(String(value)));
}

/** A template tag that escapes and isolates every inserted string, for content and quoted attributes. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
	const parts = literals.map((literal, index) => literal + serializeValue(values[index] ?? null));
	return { markup: parts.join("") };
}
