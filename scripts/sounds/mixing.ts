import { countSamples, type Signal } from "./synthesis";

const MAX_PEAK = 0.89;
/** The ear integrates loudness over about this duration. */
const LOUDNESS_WINDOW_SEC = 0.1;

interface Track {
	signal: Signal;
	startSec?: number;
	gain?: number;
}

function getFadeGain(sampleIndex: number, fadeSec: number): number {
	const progress = Math.min(1, sampleIndex / countSamples(fadeSec));
	return Math.sin((Math.PI / 2) * progress) ** 2;
}

/** Fades in from a first sample of 0 and out to a last sample of 0. */
export function applyFades(signal: Signal, fadeInSec: number, fadeOutSec: number): Signal {
	const lastIndex = signal.length - 1;
	return signal.map(
		(sample, index) =>
			sample * getFadeGain(index, fadeInSec) * getFadeGain(lastIndex - index, fadeOutSec),
	);
}

/** Rounds off the peaks, so that the signal can be louder without clipping. */
export function applySaturation(signal: Signal, drive: number): Signal {
	return signal.map((sample) => Math.tanh(drive * sample));
}

export function mixTracks(tracks: readonly Track[]): Signal {
	const trackEnds = tracks.map(
		({ signal, startSec = 0 }) => countSamples(startSec) + signal.length,
	);
	return new Float64Array(Math.max(...trackEnds)).map((_, index) =>
		tracks.reduce(
			(sample, { signal, startSec = 0, gain = 1 }) =>
				sample + gain * (signal[index - countSamples(startSec)] ?? 0),
			0,
		),
	);
}

/** Returns the RMS amplitude of the loudest window of `signal`. */
function measureLoudness(signal: Signal): number {
	const windowLength = countSamples(LOUDNESS_WINDOW_SEC);
	let windowEnergy = 0;
	let maxEnergy = 0;
	for (const [index, sample] of signal.entries()) {
		windowEnergy += sample ** 2 - (signal[index - windowLength] ?? 0) ** 2;
		maxEnergy = Math.max(maxEnergy, windowEnergy);
	}
	return Math.sqrt(maxEnergy / windowLength);
}

/** Scales `signal` to `loudnessDbfs`, or to MAX_PEAK when that is quieter. */
export function normalizeLoudness(signal: Signal, loudnessDbfs: number): Signal {
	const peak = signal.reduce((maxSample, sample) => Math.max(maxSample, Math.abs(sample)), 0);
	const gain = Math.min(10 ** (loudnessDbfs / 20) / measureLoudness(signal), MAX_PEAK / peak);
	return signal.map((sample) => sample * gain);
}
