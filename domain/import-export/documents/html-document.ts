import type { Language } from "@/i18n/language";
import { CARD_COLOURS } from "@/theme/palettes";
import { type Html, html } from "./html";

const BASE_STYLES = html`<style>
	@page { size: A4; margin: 14mm }
	* { box-sizing: border-box; margin: 0; padding: 0 }
	html {
		-webkit-print-color-adjust: exact;
		print-color-adjust: exact;
		-webkit-text-size-adjust: none;
	}
	body {
		/* WebKit prints 7% too large unless the content is as wide as the area inside the margins. */
		width: 182mm;
		font: 9pt/1.25 Roboto, "Helvetica Neue", Arial, sans-serif;
		overflow-wrap: break-word;
	}
	table { width: 100%; table-layout: fixed; border-spacing: 0 }
	th, td { text-align: left; vertical-align: top }
	.condensed {
		font-family: sans-serif-condensed, "Helvetica Neue", "Arial Narrow", Arial, sans-serif;
		font-stretch: condensed;
		font-weight: 700;
	}
	.stripes { overflow: hidden; border: 0.4mm solid ${CARD_COLOURS.ink}; border-radius: 1mm }
	.stripes svg { display: block; width: 100%; height: 100% }
</style>`;

interface HtmlDocument {
	title: string;
	language: Language;
	styles: Html;
	body: Html;
}

export function buildHtmlDocument({ title, language, styles, body }: HtmlDocument): string {
	return html`<!DOCTYPE html>
		<html lang="${language}">
			<head>
				<meta charset="utf-8">
				<meta name="viewport" content="width=device-width, initial-scale=1">
				<title>${title}</title>
				${BASE_STYLES}
				${styles}
			</head>
			<body>${body}</body>
		</html>`.markup;
}

/** A dashed SVG line, because PDF viewers blur the hard stops of a CSS gradient. */
export function renderStripes(stripeCount: number): Html {
	return html`<div class="stripes"><svg viewBox="0 0 ${stripeCount} 1" preserveAspectRatio="none">
		<path d="M0 0.5H${stripeCount}" stroke="${CARD_COLOURS.ink}" stroke-dasharray="1" />
	</svg></div>`;
}
