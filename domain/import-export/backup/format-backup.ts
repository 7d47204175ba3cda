import { listMatches } from "@/domain/programme/match-list";
import { listSessions } from "@/domain/results/session-history";
import { type CollectionName, FORMAT_VERSION, type StoredData } from "@/models/stored-data";
import { BACKUP_FORMAT, type Backup } from "./backup-format";

/** `photos` maps an imageFileName to base64. A card back without a photo is left out. */
export function formatBackup(
	data: StoredData,
	photos: Readonly<Record<string, string>>,
	nowMs: number,
	unreadCollections: CollectionName[] = [],
): string {
	const cardBacks = data.cardBacks.flatMap((cardBack) => {
		const jpegBase64 = photos[cardBack.imageFileName];
		return jpegBase64 ? [{ ...cardBack, jpegBase64 }] : [];
	});
	const backup: Backup = {
		// Written first, so that a truncated file keeps its signature.
		format: BACKUP_FORMAT,
		formatVersion: FORMAT_VERSION,
		createdAt: new Date(nowMs).toISOString(),
		omissions: { unreadCollections, photoCount: data.cardBacks.length - cardBacks.length },
		settings: data.settings,
		quickOptions: data.quickOptions,
		recentThemeIds: data.recentThemeIds,
		categories: data.categories,
		themes: data.themes,
		playerGroups: data.playerGroups,
		sessions: listSessions(data.sessionsByMonth),
		matches: listMatches(data.matchesById),
		cardBacks,
	};
	return JSON.stringify(backup);
}
