import type { results as english } from "../en/results";

export const results: typeof english = {
	recap: {
		title: "Feuille de match",
		against: "contre {{opponent}}",
		between: "{{team}} et {{opponent}}",
		exportText: "Export texte",
		exportPdf: "Export PDF",
		reopen: "Rouvrir le match",
		choosePlayer: "À attribuer",
		clearStar: "Retirer cette étoile",
		addPlayers: "Ajouter des joueurs aux équipes",
	},
	history: {
		pane: {
			sessions: "Impros",
			matches: "Matchs",
		},
		sessionCount_one: "{{count}} impro",
		sessionCount_other: "{{count}} impros",
		ofPlanned: "sur {{duration}}",
		delete: "Supprimer {{theme}}",
		deleted: "Impro supprimée",
		clear: "Tout effacer",
		clearTitle: "Effacer toutes les impros\u00a0?",
		clearBody_one: "{{count}} impro sera supprimée définitivement. Les matchs sont conservés.",
		clearBody_other:
			"{{count}} impros seront supprimées définitivement. Les matchs sont conservés.",
		emptyTitle: "Aucune impro pour l’instant",
		emptyBody: "Chaque impro rapide que vous chronométrez est conservée ici, jour par jour.",
		matchHistory: "Historique des matchs",
		noMatchesTitle: "Aucun match terminé",
		noMatchesBody:
			"Après la sirène finale, chaque match est conservé ici avec son score et sa feuille de match.",
	},
};
