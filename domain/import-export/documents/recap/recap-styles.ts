import { LIGHT_PALETTE } from "@/theme/palettes";
import { html } from "../html";

const { text, mutedText, primary, raised, divider, outline } = LIGHT_PALETTE;

export const RECAP_STYLES = html`<style>
	@page {
		@bottom-right {
			content: counter(page) " / " counter(pages);
			font: 8pt Roboto, Arial, sans-serif;
			color: ${mutedText};
		}
	}
	body { color: ${text}; font-size: 8.5pt }
	section, footer { margin-top: 4.5mm }
	h2, .document-type, .inline-heading { color: ${primary}; font-size: 9pt; font-weight: 700 }
	.inline-heading { display: inline; margin-right: 1.5mm }
	th { color: ${mutedText}; font-size: 8pt; font-weight: 400; vertical-align: baseline }
	.muted { color: ${mutedText} }
	.unbreakable { page-break-inside: avoid }
	.columns { display: table; width: 100%; table-layout: fixed }
	.columns > * { display: table-cell; padding: 0 4mm; vertical-align: top }
	.columns > :first-child { padding-left: 0 }
	.columns > :last-child { padding-right: 0 }
	.team-label { position: relative; padding-left: 3mm }
	.swatch { position: absolute; top: 0.2mm; left: 0; width: 1.4mm; height: 3.3mm; border-radius: 1mm }

	.stripes { height: 4mm }
	header { display: flex; align-items: flex-end; margin-top: 3mm }
	h1 { font-size: 21pt; line-height: 1.1 }
	.match-title { flex: 1; min-width: 0 }
	.match-details { max-width: 42%; margin-left: 8mm; text-align: right }
	.match-details :first-child { font-weight: 700 }

	.match-result { font-size: 14pt; text-align: center }
	.scoreboard { display: flex; margin: 1mm 0 2mm }
	.team-score { display: flex; flex: 1; min-width: 0; align-items: center; padding: 1mm 4mm }
	.team-score:first-child { border-radius: 3mm 0 0 3mm; margin-right: 0.6mm }
	.team-score:last-child { border-radius: 0 3mm 3mm 0; flex-direction: row-reverse; text-align: right }
	.team-name { flex: 1; min-width: 0; font-size: 13pt }
	.points { padding: 0 2mm; font-size: 32pt; line-height: 1 }
	.roster-entry { display: inline-block; max-width: 100% }

	.summary th, .summary td { padding: 1.1mm 0; border-bottom: 0.25mm solid ${divider} }
	.summary th { padding-top: 0; border-color: ${outline} }
	.period-points { width: 7.5%; text-align: center }
	.total { width: 12%; text-align: center }
	.stars h2 { padding-bottom: 1.1mm; border-bottom: 0.25mm solid ${outline} }
	.stars td { padding-top: 0.7mm }
	.star-rank { width: 24mm }
	.expulsions .team-label { display: inline-block; max-width: 100%; margin: 0 4mm 0.5mm 0 }

	/* WebKit keeps a block on one page but splits a table row, so each row is its own table. */
	.records tbody { display: block }
	.records thead, .records tr { page-break-inside: avoid }
	.records tr { display: table; width: 100%; table-layout: fixed; border-bottom: 0.25mm solid ${divider} }
	.records thead tr { border-color: ${outline} }
	.records th, .records td { padding: 0.65mm 2mm 0.65mm 0 }
	.records .period-heading td { padding-left: 1.5mm; background: ${raised}; font-weight: 700 }
	.played .theme, .played .result { font-weight: 700 }
	.number { width: 7.5mm; text-align: right }
	.nature { width: 18mm }
	.players { width: 22mm }
	.category { width: 30mm }
	.duration { width: 21mm }
	.result { width: 32mm }
	.period { width: 21mm }
	.team { width: 32mm }
	.player { width: 29mm }

	.signature { margin-top: 11mm; padding-top: 1mm; border-top: 0.25mm solid ${text} }
	.match-reference { margin-top: 2.5mm; font-size: 7.5pt }
</style>`;
