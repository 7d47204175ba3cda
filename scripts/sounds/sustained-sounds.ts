import { applyFades, applySaturation, mixTracks } from "./mixing";
import { getResonanceGain, getSine, renderNoiseBand, renderTone, type Signal } from "./synthesis";

export function renderDoubleTone(): Signal {
	const tone = renderTone({
		durationSec: 0.2,
		getPitchHz: () => 880,
		getHarmonicGain: (harmonicNumber) => 1 / harmonicNumber ** 3,
	});
	const signal = applyFades(tone, 0.015, 0.12);
	return mixTracks([{ signal }, { signal, startSec: 0.26 }]);
}

/** Two detuned tones beat against each other, which makes the rasp of a scoreboard buzzer. */
export function renderBuzzer(): Signal {
	const tracks = [185, 191].map((pitchHz) => ({
		signal: renderTone({
			durationSec: 1.2,
			getPitchHz: () => pitchHz,
			getHarmonicGain: (harmonicNumber, frequencyHz) =>
				(harmonicNumber % 2 === 1 ? 1 : 0.45) * getResonanceGain(frequencyHz, 1200, 750),
		}),
	}));
	return applyFades(mixTracks(tracks), 0.008, 0.06);
}

/** The pea of a referee's whistle modulates the pitch about 36 times a second. */
export function renderWhistle(): Signal {
	const durationSec = 0.75;
	const getPitchHz = (timeSec: number): number =>
		2850 - 450 * Math.exp(-timeSec / 0.025) + 130 * getSine(36, timeSec);
	const tone = renderTone({
		durationSec,
		getPitchHz,
		getHarmonicGain: (_, frequencyHz) => getResonanceGain(frequencyHz, 3000, 320),
	});
	const breath = renderNoiseBand(durationSec, getPitchHz);
	return applyFades(mixTracks([{ signal: tone }, { signal: breath, gain: 0.14 }]), 0.02, 0.08);
}

/** A hummed note that slides up to `pitchHz`, then by `bendHz`, through a membrane's nasal formants. */
function renderKazooNote(durationSec: number, pitchHz: number, bendHz: number): Signal {
	const tone = renderTone({
		durationSec,
		getPitchHz: (timeSec) =>
			pitchHz -
			70 * Math.exp(-timeSec / 0.035) +
			bendHz * (timeSec / durationSec) ** 3 +
			5 * getSine(6.5, timeSec) +
			2.5 * getSine(47, timeSec),
		getHarmonicGain: (_, frequencyHz) =>
			getResonanceGain(frequencyHz, 1000, 300) +
			0.9 * getResonanceGain(frequencyHz, 2100, 400) +
			0.5 * getResonanceGain(frequencyHz, 3300, 600),
	});
	const rattle = renderNoiseBand(durationSec, () => 2600);
	return applyFades(mixTracks([{ signal: tone }, { signal: rattle, gain: 0.2 }]), 0.02, 0.06);
}

export function renderKazoo(): Signal {
	return mixTracks([
		{ signal: renderKazooNote(0.2, 330, 0) },
		{ signal: renderKazooNote(0.62, 415, -140), startSec: 0.24 },
	]);
}

/** An arena air horn: a major triad that sags in pitch until the pressure builds. */
export function renderHorn(): Signal {
	const tracks = [261.6, 329.6, 392].map((pitchHz) => ({
		signal: renderTone({
			durationSec: 1.7,
			getPitchHz: (timeSec) => pitchHz * (1 - 0.07 * Math.exp(-timeSec / 0.06)),
			getHarmonicGain: (_, frequencyHz) => getResonanceGain(frequencyHz, 900, 480),
		}),
	}));
	return applyFades(applySaturation(mixTracks(tracks), 0.22), 0.07, 0.45);
}
