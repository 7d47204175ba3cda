import type { TFunction } from "i18next";
import * as z from "zod";
import { createRosterSchema } from "@/components/form/roster-schema";
import { toCalendarDate } from "@/domain/dates";
import type { ImportedRoster } from "@/domain/import-export/import/parse-roster";
import type { TeamRenames } from "@/domain/programme/setup";
import { addNames, createRosterDraft, type RosterDraft } from "@/domain/roster";
import { getDuplicateKey } from "@/domain/text";
import { MAX_COUNT } from "@/models/limits";
import { type MatchSetup, matchSetupSchema } from "@/models/match";
import { type Settings, settingsSchema } from "@/models/settings";
import { type TeamInput, teamInputSchema } from "@/models/team";
import { TEAM_COLOURS } from "@/theme/team-colours";

export type TeamIndex = 0 | 1;

export interface TeamValues extends Omit<TeamInput, "players"> {
	roster: RosterDraft;
}

type TeamPair = [TeamValues, TeamValues];

export interface SetupValues extends Omit<MatchSetup, "teams"> {
	teams: TeamPair;
	freeCardShare: Settings["freeCardShare"];
}

export interface SetupSubmission {
	setup: MatchSetup;
	renames: TeamRenames;
	freeCardShare: Settings["freeCardShare"];
}

export function toTeamValues({ name, colour, players }: TeamInput): TeamValues {
	return { name, colour, roster: createRosterDraft(players) };
}

function toTeamInput({ name, colour, roster }: TeamValues): TeamInput {
	return { name, colour, players: roster.names };
}

export function toSetupValues(setup: MatchSetup, { freeCardShare }: Settings): SetupValues {
	const teams: TeamPair = [toTeamValues(setup.teams[0]), toTeamValues(setup.teams[1])];
	return { ...setup, teams, freeCardShare };
}

export function createDefaultSetup(settings: Settings, t: TFunction): MatchSetup {
	const [red, blue] = TEAM_COLOURS;
	return {
		title: t("setup.defaultTitle"),
		date: toCalendarDate(Date.now()),
		venue: "",
		referee: "",
		teams: [
			{ name: t("setup.defaultRedTeam"), colour: red.fill, players: [] },
			{ name: t("setup.defaultBlueTeam"), colour: blue.fill, players: [] },
		],
		periods: 3,
		perPeriod: 4,
		periodDurationSec: settings.periodDurationSec,
		cardBackId: settings.defaultCardBackId,
	};
}

export function getOtherTeam(teams: TeamPair, teamIndex: TeamIndex): TeamValues {
	return teams[teamIndex === 0 ? 1 : 0];
}

/** Changes one team, and never the other: a colour that the other team has is not taken. */
export function updateTeam(
	teams: TeamPair,
	teamIndex: TeamIndex,
	changes: Partial<TeamValues>,
): TeamPair {
	const team = { ...teams[teamIndex], ...changes };
	const otherTeam = getOtherTeam(teams, teamIndex);
	if (team.colour === otherTeam.colour) team.colour = teams[teamIndex].colour;
	return teamIndex === 0 ? [team, otherTeam] : [otherTeam, team];
}

/** A file that names a team replaces the team. A list of names is added to its roster. */
export function importRoster(
	teams: TeamPair,
	teamIndex: TeamIndex,
	{ name, colour, players }: ImportedRoster,
): TeamPair {
	const team = teams[teamIndex];
	const roster = name === null ? team.roster : createRosterDraft([]);
	return updateTeam(teams, teamIndex, {
		name: name ?? team.name,
		colour: colour ?? team.colour,
		roster: addNames(roster, players, MAX_COUNT.playersPerTeam),
	});
}

export function swapColours([first, second]: TeamPair): TeamPair {
	return [
		{ ...first, colour: second.colour },
		{ ...second, colour: first.colour },
	];
}

export function createSetupSchema(t: TFunction): z.ZodType<SetupSubmission> {
	const teamSchema = teamInputSchema
		.omit({ players: true })
		.extend({ roster: createRosterSchema(MAX_COUNT.playersPerTeam, t) });
	const teamsSchema = z
		.tuple([teamSchema, teamSchema])
		.refine(([first, second]) => getDuplicateKey(first.name) !== getDuplicateKey(second.name), {
			path: [1, "name"],
			message: t("setup.sameName"),
		});

	return matchSetupSchema
		.extend({ teams: teamsSchema, freeCardShare: settingsSchema.shape.freeCardShare })
		.transform(
			({ teams: [first, second], freeCardShare, ...fields }): SetupSubmission => ({
				setup: { ...fields, teams: [toTeamInput(first), toTeamInput(second)] },
				renames: [first.roster.renames, second.roster.renames],
				freeCardShare,
			}),
		);
}
