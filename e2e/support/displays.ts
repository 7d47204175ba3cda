/** Five window sizes that together cover both colour schemes and both languages. */
export const DISPLAYS = {
	"small-phone": { viewport: { width: 320, height: 568 }, colorScheme: "light", locale: "fr-FR" },
	phone: { viewport: { width: 390, height: 844 }, colorScheme: "dark", locale: "en-GB" },
	"phone-landscape": {
		viewport: { width: 844, height: 390 },
		colorScheme: "dark",
		locale: "fr-FR",
	},
	"tablet-portrait": {
		viewport: { width: 820, height: 1180 },
		colorScheme: "light",
		locale: "en-GB",
	},
	"tablet-landscape": {
		viewport: { width: 1180, height: 820 },
		colorScheme: "dark",
		locale: "en-GB",
	},
} as const;

/** A 16:9 display that mirrors the audience view. */
export const PROJECTOR = {
	viewport: { width: 1280, height: 720 },
	colorScheme: "light",
	locale: "en-GB",
} as const;
