import { createSeededRandomSource } from "@/dev/seeded-random-source";
import type { GenerationContext } from "@/domain/programme/generation/generate";
import { DEFAULT_SETTINGS } from "@/models/settings";
import type { ThemeBank } from "@/models/theme";
import { createTestThemes } from "./factories";

export type ContextOptions = Partial<ThemeBank & GenerationContext>;

/** By default the bank has 20 themes and no category. */
export function createGenerationContext({
	categories = [],
	themes = createTestThemes(20),
	...overrides
}: ContextOptions = {}): GenerationContext {
	return {
		bank: { categories, themes },
		defaultDurationsSec: DEFAULT_SETTINGS.defaultDurationsSec,
		freeCardShare: null,
		playHistory: new Map(),
		random: createSeededRandomSource(1),
		...overrides,
	};
}
