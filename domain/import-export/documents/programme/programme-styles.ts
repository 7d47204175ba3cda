import { CARD_COLOURS } from "@/theme/palettes";
import { html } from "../html";

const { ink, mutedInk, rule, accent } = CARD_COLOURS;

/** The layout uses tables, because WebKit inserts page gaps inside flex items when it prints. */
export const PROGRAMME_STYLES = html`<style>
	body { color: ${ink} }
	.page + .page { page-break-before: always }
	.card-row { width: auto; page-break-inside: avoid }

	.cut-marks { padding: 2.5mm; border: 0.25mm dashed ${mutedInk} }
	.cut-marks + .cut-marks { border-left: none }
	.card-row + .card-row .cut-marks { border-top: none }

	article { width: 85.5mm; overflow: hidden; border: 0.25mm solid ${ink}; border-radius: 4mm }
	.stripes { height: 4.5mm; margin: 2mm 2mm 0; border-radius: 2.2mm 2.2mm 0.8mm 0.8mm }
	/* A table's height is a minimum, so text that exceeds its estimate is never clipped. */
	.card-content { height: 117.5mm }
	.nature { padding: 3mm 4.5mm 0; font-size: 13pt; font-weight: 700 }
	.theme { height: 100%; padding: 1mm 4.5mm; vertical-align: middle }
	.details { padding: 0 4.5mm 3.5mm }
	h2 { line-height: 1.05 }
	.writing-line { height: 13mm; border-bottom: 0.25mm solid ${mutedInk} }

	.fields { table-layout: auto; border-top: 0.25mm solid ${rule}; font-size: 10.5pt }
	.fields td { padding-top: 2mm; font-weight: 700; line-height: 1.2 }
	.fields td + td { padding-left: 3mm }
	/* A label has the line height of its value, since Chromium prints these cells top-aligned. */
	.stacked { table-layout: fixed; line-height: 1.2em }
	.stacked td { line-height: inherit }
	.stacked tr + tr td { padding-top: 0.8mm }
	.stacked .label { width: 14mm }
	.fields .writing-line { width: 26mm; height: 7mm }
	.fields .label { color: ${mutedInk}; font-size: 8pt; font-weight: 400 }

	.notes p { margin-top: 2mm }
	.notes b, .rule-card b { margin-right: 0.5mm; color: ${accent} }

	.rule-card { padding: 3mm 4.5mm }
	.rule-card h2 { margin-bottom: 2.5mm; font-size: 11pt }

	footer { margin-top: 3mm; font-size: 8pt; white-space: nowrap }
	footer b { float: left; margin-right: 3mm }
	.match-title { overflow: hidden; color: ${mutedInk}; text-align: right; text-overflow: ellipsis }
</style>`;
