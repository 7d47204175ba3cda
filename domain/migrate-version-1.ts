import { timestampSchema } from "@/models/fields";
import { MAJOR_FOUL_TYPES } from "@/models/foul";
import type { CollectionName } from "@/models/stored-data";
import { STARTER_CATEGORIES } from "./themes/starter-lists";

// These functions run before validation. They pass on any value of an unexpected type, so that
// validation reports it and recovery keeps the rest.

type Fields = Record<string, unknown>;
type Migration = (content: unknown) => unknown;

/** Version 1 could not distinguish this default from a duration that the user chose. */
const DEFAULT_QUICK_DURATION_SEC = 180;
/** Version 1 named a restored copy `<original id>-copy-<content hash>`. */
const COPY_ID_INFIX = "-copy-";

function isFields(value: unknown): value is Fields {
	return typeof value === "object" && value !== null && !Array.isArray(value);
}

function getField(value: unknown, fieldName: string): unknown {
	return isFields(value) ? value[fieldName] : undefined;
}

function migrateObject(content: unknown, migrateFields: (fields: Fields) => Fields): unknown {
	return isFields(content) ? migrateFields(content) : content;
}

function migrateRows(content: unknown, migrateFields: (fields: Fields) => Fields): unknown {
	return Array.isArray(content) ? content.map((row) => migrateObject(row, migrateFields)) : content;
}

/** Version 1 had no minimum. A category that has a starter category's rule takes its minimum. */
function migrateCategory({ defaultDurationSec, ...category }: Fields): Fields {
	const defaultDurationsSec = defaultDurationSec === null ? [] : [defaultDurationSec];
	const starter = STARTER_CATEGORIES.find(({ values }) => values.rule === category.rule);
	return { ...category, defaultDurationsSec, minPlayerCount: starter?.values.minPlayerCount ?? 1 };
}

function migrateQuickOptions(options: Fields): Fields {
	return options.durationSec === DEFAULT_QUICK_DURATION_SEC
		? { ...options, durationSec: null }
		: options;
}

function migrateImprovisation({ durationSec, ...improvisation }: Fields): Fields {
	return { ...improvisation, durationsSec: [durationSec], playersLabel: "", alternatesTeams: true };
}

function migrateQuickRun({ turn, ...run }: Fields): Fields {
	const durationSec = getField(run.countdown, "plannedSec");
	return { ...migrateImprovisation({ ...run, durationSec }), turnIndex: turn === 2 ? 1 : 0 };
}

function migratePhase(phase: Fields): Fields {
	if (phase.kind === "first_turn") return { ...phase, kind: "turn", turnIndex: 0 };
	if (phase.kind === "between_turns") return { ...phase, turnIndex: 1 };
	if (phase.kind === "second_turn") return { ...phase, kind: "turn", turnIndex: 1 };
	return phase;
}

/** With major fouls off, version 1 left the major types unmarked. */
function migrateFoul(foul: Fields, rules: unknown): Fields {
	const isUnmarkedMajor =
		getField(rules, "majorFoulsOn") === false &&
		MAJOR_FOUL_TYPES.some((type) => type === foul.type);
	return { ...foul, cardId: null, isMajor: isUnmarkedMajor || foul.isMajor };
}

function findLatestTimestamp(match: Fields): string | undefined {
	const events = [match.cards, match.fouls].flat().filter(isFields);
	const values = [
		match.createdAt,
		match.finishedAt ?? match.createdAt,
		...events.flatMap((event) => event.playedAt ?? event.discardedAt ?? event.at ?? []),
	];
	return values
		.flatMap((value) => timestampSchema.safeParse(value).data ?? [])
		.sort()
		.at(-1);
}

function parseCopyId(id: unknown): Fields {
	const [originalId, ...hashes] = String(id).split(COPY_ID_INFIX);
	return hashes.length === 0
		? { copiedFromId: null, sourceContentHash: null }
		: { copiedFromId: originalId, sourceContentHash: hashes.at(-1) };
}

function migrateMatch(match: Fields): Fields {
	return {
		...match,
		...parseCopyId(match.id),
		cards: migrateRows(match.cards, migrateImprovisation),
		fouls: migrateRows(match.fouls, (foul) => migrateFoul(foul, match.rules)),
		phase: migrateObject(match.phase, migratePhase),
		periodDurationSec: null,
		periodCountdown: null,
		updatedAt: findLatestTimestamp(match),
	};
}

/** The other collections have the same shape in both versions. */
const MIGRATIONS: Partial<Record<CollectionName, Migration>> = {
	categories: (content) => migrateRows(content, migrateCategory),
	quickOptions: (content) => migrateObject(content, migrateQuickOptions),
	quickRun: (content) => migrateObject(content, migrateQuickRun),
	matchesById: (content) => migrateObject(content, migrateMatch),
};

/** Converts the content of one stored document of `collection` from version 1 to version 2. */
export function migrateVersion1Document(collection: CollectionName, content: unknown): unknown {
	const migrateContent = MIGRATIONS[collection];
	return migrateContent ? migrateContent(content) : content;
}

/** Converts a backup from version 1 to version 2. */
export function migrateVersion1Backup(backup: Fields): Fields {
	return {
		...backup,
		formatVersion: 2,
		categories: migrateRows(backup.categories, migrateCategory),
		quickOptions: migrateObject(backup.quickOptions, migrateQuickOptions),
		matches: migrateRows(backup.matches, migrateMatch),
	};
}
