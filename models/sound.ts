export const SOUND_EVENTS = [
	"reveal",
	"puck",
	"caucus",
	"warn",
	"end",
	"point",
	"foul",
	"period",
] as const;
export type SoundEvent = (typeof SOUND_EVENTS)[number];
