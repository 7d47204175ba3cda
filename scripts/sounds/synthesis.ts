import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { mersenne } from "pure-rand/generator/mersenne";

export const SAMPLE_RATE_HZ = 24_000;

/** Below the Nyquist frequency, so that no harmonic aliases. */
const MAX_HARMONIC_HZ = 9000;
const NOISE_SEED = 1;

/** Mono samples at SAMPLE_RATE_HZ. */
export type Signal = Float64Array;

interface Tone {
	durationSec: number;
	getPitchHz(timeSec: number): number;
	getHarmonicGain(harmonicNumber: number, frequencyHz: number): number;
}

export function countSamples(durationSec: number): number {
	return Math.round(durationSec * SAMPLE_RATE_HZ);
}

/** Calls `getSample` once per sample, in time order. */
function renderSignal(durationSec: number, getSample: (timeSec: number) => number): Signal {
	return new Float64Array(countSamples(durationSec)).map((_, index) =>
		getSample(index / SAMPLE_RATE_HZ),
	);
}

export function getSine(frequencyHz: number, timeSec: number): number {
	return Math.sin(2 * Math.PI * frequencyHz * timeSec);
}

/** Returns the gain (0..1) at `frequencyHz` of a resonance that peaks at `centreHz`. */
export function getResonanceGain(frequencyHz: number, centreHz: number, widthHz: number): number {
	return 1 / (1 + ((frequencyHz - centreHz) / widthHz) ** 2);
}

/** Additive synthesis of a harmonic tone whose pitch can change. */
export function renderTone({ durationSec, getPitchHz, getHarmonicGain }: Tone): Signal {
	let phase = 0;
	return renderSignal(durationSec, (timeSec) => {
		const pitchHz = getPitchHz(timeSec);
		phase += (2 * Math.PI * pitchHz) / SAMPLE_RATE_HZ;
		let sample = 0;
		for (let harmonicNumber = 1; harmonicNumber * pitchHz < MAX_HARMONIC_HZ; harmonicNumber++) {
			// Harmonics that are in phase add up to a spike, which leaves no headroom for loudness.
			const phaseOffset = harmonicNumber ** 2 / 3;
			const gain = getHarmonicGain(harmonicNumber, harmonicNumber * pitchHz);
			sample += gain * Math.sin(harmonicNumber * phase + phaseOffset);
		}
		return sample;
	});
}

/** One vibration mode of a struck object: a sine that falls to 1/e every `decaySec`. */
interface Mode {
	frequencyHz: number;
	gain: number;
	decaySec: number;
}

export function renderModes(durationSec: number, modes: readonly Mode[]): Signal {
	return renderSignal(durationSec, (timeSec) =>
		modes.reduce(
			(sample, { frequencyHz, gain, decaySec }) =>
				sample + gain * getSine(frequencyHz, timeSec) * Math.exp(-timeSec / decaySec),
			0,
		),
	);
}

/** Seeded white noise through a state-variable band-pass filter whose centre can move. */
export function renderNoiseBand(
	durationSec: number,
	getCentreHz: (timeSec: number) => number,
): Signal {
	const generator = mersenne(NOISE_SEED);
	const damping = 0.35;
	let lowPass = 0;
	let bandPass = 0;
	return renderSignal(durationSec, (timeSec) => {
		const coefficient = 2 * Math.sin((Math.PI * getCentreHz(timeSec)) / SAMPLE_RATE_HZ);
		const noise = 2 * uniformFloat64(generator) - 1;
		lowPass += coefficient * bandPass;
		bandPass += coefficient * (noise - lowPass - damping * bandPass);
		return bandPass;
	});
}
