import { CARD_COLOURS } from "@/theme/palettes";
import { html } from "./html";

const { ink, mutedInk, rule, accent } = CARD_COLOURS;

/**
 * WebKit prints CSS lengths about 7% larger than Chromium, which leaves 170 × 252 mm inside the
 * margins. Two rows of cards fit that height, and widths are relative.
 */
export const PROGRAMME_STYLES = html`<style>
	body { color: ${ink} }
	.page { display: flex; flex-wrap: wrap }
	.page + .page { page-break-before: always }

	.cut-marks { width: 50%; padding: 2.5mm; border: 0.25mm dashed ${mutedInk}; page-break-inside: avoid }
	.cut-marks:nth-child(even) { border-left-color: transparent }
	.cut-marks:nth-child(n + 3) { border-top-color: transparent }

	article { overflow: hidden; border: 0.25mm solid ${ink}; border-radius: 4mm }
	.stripes { height: 4mm }
	.card-content { display: flex; flex-direction: column; min-height: 114mm; padding: 3.5mm 4mm 3mm }
	.nature { font-size: 12pt; font-weight: 700 }
	.theme { margin: auto 0; padding: 1.5mm 0 }
	h2 { line-height: 1.1 }
	.writing-line { height: 13mm; border-bottom: 0.25mm solid ${mutedInk} }

	dl { display: flex; justify-content: space-between; padding-top: 2mm; border-top: 0.25mm solid ${rule} }
	dt { color: ${mutedInk}; font-size: 8pt }
	dd { font-size: 10.5pt; font-weight: 700; line-height: 1.15 }
	dd .writing-line { width: 26mm; height: 7mm }
	dl > div { flex-shrink: 0 }
	.category { flex-shrink: 1; min-width: 0; margin: 0 3mm }

	.notes p { margin-top: 1.5mm }
	.notes b { margin-right: 0.5mm; color: ${accent} }

	footer { display: flex; margin-top: 2.5mm; font-size: 8pt; white-space: nowrap }
	.match-title {
		flex: 1;
		margin-left: 3mm;
		overflow: hidden;
		color: ${mutedInk};
		text-align: right;
		text-overflow: ellipsis;
	}
</style>`;
