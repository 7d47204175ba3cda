import { applyFades, applySaturation, mixTracks } from "./mixing";
import { renderModes, renderNoiseBand, type Signal } from "./synthesis";

/** A free metal bar has its second mode at 2.76 times its pitch. */
function renderChimeNote(pitchHz: number): Signal {
	const bar = renderModes(0.75, [
		{ frequencyHz: pitchHz, gain: 1, decaySec: 0.22 },
		{ frequencyHz: pitchHz * 2.76, gain: 0.3, decaySec: 0.07 },
	]);
	return applyFades(bar, 0.003, 0.25);
}

/** A rising major arpeggio. */
export function renderChime(): Signal {
	return mixTracks([
		{ signal: renderChimeNote(1046.5), gain: 0.8 },
		{ signal: renderChimeNote(1318.5), startSec: 0.09, gain: 0.8 },
		{ signal: renderChimeNote(1568), startSec: 0.18 },
	]);
}

/** A card slides off the deck, then its edge snaps. */
export function renderFlick(): Signal {
	const slide = renderNoiseBand(0.14, (timeSec) => 900 + 13_000 * timeSec);
	const snap = renderNoiseBand(0.05, () => 1900);
	return mixTracks([
		{ signal: applyFades(slide, 0.09, 0.03), gain: 0.65 },
		{ signal: applyFades(snap, 0.001, 0.048), startSec: 0.135, gain: 1.3 },
	]);
}

/** A puck lands and bounces twice. */
export function renderClack(): Signal {
	const impact = renderModes(0.12, [
		{ frequencyHz: 760, gain: 1, decaySec: 0.024 },
		{ frequencyHz: 1290, gain: -0.9, decaySec: 0.018 },
		{ frequencyHz: 2110, gain: 0.6, decaySec: 0.011 },
		{ frequencyHz: 3350, gain: -0.4, decaySec: 0.006 },
	]);
	const signal = applyFades(applySaturation(impact, 1), 0.001, 0.04);
	return mixTracks([
		{ signal },
		{ signal, startSec: 0.085, gain: 0.6 },
		{ signal, startSec: 0.14, gain: 0.25 },
	]);
}
