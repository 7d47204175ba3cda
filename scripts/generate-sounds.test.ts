import { readFileSync } from "node:fs";
import path from "node:path";
import { WaveFile } from "wavefile";
import { SOUND_EVENTS } from "@/models/sound";

describe.each(SOUND_EVENTS)("the committed %s.wav", (event) => {
	const wav = new WaveFile(readFileSync(path.resolve(__dirname, `../assets/sounds/${event}.wav`)));
	const samples = wav.getSamples();
	const peak = samples.reduce((maxSample, sample) => Math.max(maxSample, Math.abs(sample)), 0);

	it("is mono 16-bit PCM", () => {
		expect(wav.fmt).toMatchObject({ audioFormat: 1, numChannels: 1, bitsPerSample: 16 });
	});

	it("does not clip", () => {
		expect(peak).toBeLessThan(30_000);
	});

	it("peaks above a quarter of full scale", () => {
		expect(peak).toBeGreaterThan(8192);
	});

	it("starts and ends on a silent sample", () => {
		expect([samples.at(0), samples.at(-1)]).toEqual([0, 0]);
	});
});

describe("the committed background-loop.wav", () => {
	it("peaks at 2 of 32,767", () => {
		const file = readFileSync(path.resolve(__dirname, "../assets/sounds/background-loop.wav"));

		expect(new Set(new WaveFile(file).getSamples())).toEqual(new Set([-2, -1, 0, 1, 2]));
	});
});
