import type { home as english } from "../en/home";

export const home: typeof english = {
	home: {
		drawTheme: "Tirer un thème",
		match: "Match",
		inProgressCount_one: "{{count}} en cours",
		inProgressCount_other: "{{count}} en cours",
		soundOn: "Son activé",
		soundOff: "Son coupé",
		lastSession: "Dernière impro",
		resumeMatch: "Reprendre le match",
		viewRecap: "Voir la feuille de match",
		firstMatchTitle: "Vous arbitrez ce soir\u00a0?",
		firstMatchBody:
			"Kazoo tire les cartons, chronomètre chaque impro, compte les fautes et tient le score.",
	},
};
