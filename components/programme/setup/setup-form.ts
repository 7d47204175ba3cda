import type { TFunction } from "i18next";
import * as z from "zod";
import { toCalendarDate } from "@/domain/dates";
import { parseRoster } from "@/domain/programme/roster";
import { getDuplicateKey } from "@/domain/text";
import { MAX_COUNT, MAX_TEXT_LENGTH } from "@/models/limits";
import { type MatchSetup, matchSetupSchema } from "@/models/match";
import { playerNameSchema, type TeamInput, teamInputSchema } from "@/models/team";
import { TEAM_COLOURS } from "@/theme/team-colours";

/** A team as it is typed: its roster is one text. */
export type TeamValues = Omit<TeamInput, "players"> & { players: string };

export type SetupValues = Omit<MatchSetup, "teams"> & { teams: [TeamValues, TeamValues] };

export function toTeamValues({ name, colour, players }: TeamInput): TeamValues {
	return { name, colour, players: players.join(", ") };
}

export function toSetupValues(setup: MatchSetup): SetupValues {
	return { ...setup, teams: [toTeamValues(setup.teams[0]), toTeamValues(setup.teams[1])] };
}

export function createDefaultSetup(cardBackId: string, t: TFunction): MatchSetup {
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
		periodDurationSec: null,
		cardBackId,
	};
}

/** Replaces one team. When it takes the other team's colour, the two exchange colours. */
export function replaceTeam(
	teams: SetupValues["teams"],
	teamIndex: 0 | 1,
	team: TeamValues,
): SetupValues["teams"] {
	const otherTeam = teams[teamIndex === 0 ? 1 : 0];
	const opponent =
		otherTeam.colour === team.colour
			? { ...otherTeam, colour: teams[teamIndex].colour }
			: otherTeam;
	return teamIndex === 0 ? [team, opponent] : [opponent, team];
}

export function createSetupSchema(t: TFunction): z.ZodType<MatchSetup> {
	const rosterSchema = z
		.string()
		.transform(parseRoster)
		.refine((names) => names.length <= MAX_COUNT.playersPerTeam, {
			message: t("setup.tooManyPlayers", { maximum: MAX_COUNT.playersPerTeam }),
			params: { isLimit: true },
		})
		.refine((names) => names.every((name) => playerNameSchema.safeParse(name).success), {
			message: t("setup.playerNameTooLong", { maximum: MAX_TEXT_LENGTH.personName }),
			params: { isLimit: true },
		});
	const teamSchema = teamInputSchema.extend({ players: rosterSchema });

	return matchSetupSchema.extend({
		teams: z
			.tuple([teamSchema, teamSchema])
			.refine(([first, second]) => getDuplicateKey(first.name) !== getDuplicateKey(second.name), {
				path: [1, "name"],
				message: t("setup.sameName"),
			}),
	});
}
