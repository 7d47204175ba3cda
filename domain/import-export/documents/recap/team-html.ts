import type { Team } from "@/models/team";
import { LIGHT_PALETTE } from "@/theme/palettes";
import { getTeamTextColour, needsHairline } from "@/theme/team-colours";
import { type Html, html } from "../html";

/** Returns the `style` attribute of an element that is filled with the team's colour. */
export function getTeamStyle({ colour }: Team): string {
	const borderColour = needsHairline(colour) ? LIGHT_PALETTE.outline : colour;
	return `background: ${colour}; color: ${getTeamTextColour(colour)}; border: 0.25mm solid ${borderColour}`;
}

/** Renders `content` after a stripe in the team's colour. */
export function renderTeamLabel(team: Team, content: Html | string = team.name): Html {
	return html`<div class="team-label"><span class="swatch" style="${getTeamStyle(team)}"></span>${content}</div>`;
}
