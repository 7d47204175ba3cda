import { writeFileSync } from "node:fs";
import path from "node:path";
import { WaveFile } from "wavefile";
import { SOUND_EVENTS, type SoundEvent } from "@/models/sound";
import { normalizeLoudness } from "./sounds/mixing";
import { renderChime, renderClack, renderFlick } from "./sounds/percussive-sounds";
import {
	renderBuzzer,
	renderDoubleTone,
	renderHorn,
	renderKazoo,
	renderWhistle,
} from "./sounds/sustained-sounds";
import { countSamples, getSine, SAMPLE_RATE_HZ, type Signal } from "./sounds/synthesis";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../assets/sounds");
const MAX_INT16 = 32_767;
const BACKGROUND_LOOP = { durationSec: 3, frequencyHz: 20, amplitude: 2 / MAX_INT16 };

/** The sounds that stop play are the loudest. The whistle lies where the ear is most sensitive. */
const SOUNDS: Record<SoundEvent, { render: () => Signal; loudnessDbfs: number }> = {
	warn: { render: renderDoubleTone, loudnessDbfs: -12 },
	end: { render: renderBuzzer, loudnessDbfs: -9 },
	caucus: { render: renderWhistle, loudnessDbfs: -13 },
	foul: { render: renderKazoo, loudnessDbfs: -11 },
	period: { render: renderHorn, loudnessDbfs: -9 },
	point: { render: renderChime, loudnessDbfs: -11 },
	reveal: { render: renderFlick, loudnessDbfs: -14 },
	puck: { render: renderClack, loudnessDbfs: -14 },
};

/** Inaudible, but not digital silence, which a system may treat as no playback. */
function renderBackgroundLoop(): Signal {
	const { durationSec, frequencyHz, amplitude } = BACKGROUND_LOOP;
	return new Float64Array(countSamples(durationSec)).map(
		(_, index) => amplitude * getSine(frequencyHz, index / SAMPLE_RATE_HZ),
	);
}

function encodeWav(signal: Signal): Uint8Array {
	const samples = Int16Array.from(signal, (sample) => Math.round(sample * MAX_INT16));
	const wav = new WaveFile();
	wav.fromScratch(1, SAMPLE_RATE_HZ, "16", samples);
	return wav.toBuffer();
}

for (const event of SOUND_EVENTS) {
	const { render, loudnessDbfs } = SOUNDS[event];
	const signal = normalizeLoudness(render(), loudnessDbfs);
	writeFileSync(path.join(OUTPUT_DIRECTORY, `${event}.wav`), encodeWav(signal));
}
writeFileSync(
	path.join(OUTPUT_DIRECTORY, "background-loop.wav"),
	encodeWav(renderBackgroundLoop()),
);
