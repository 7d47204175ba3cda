import type { shell as english } from "../en/shell";

export const shell: typeof english = {
	tabs: {
		Home: "Accueil",
		Matches: "Matchs",
		Themes: "Thèmes",
		History: "Historique",
	},
	home: {
		drawTheme: "Tirer un thème",
		randomCategory: "Catégorie au hasard",
		match: "Match",
		inProgressCount_one: "{{count}} en cours",
		inProgressCount_other: "{{count}} en cours",
		soundOn: "Son activé",
		soundOff: "Son coupé",
		matchInProgress: "Match en cours",
		lastMatch: "Dernier match",
		lastSession: "Dernière impro",
		resumeMatch: "Reprendre le match",
		viewRecap: "Voir la feuille de match",
		firstMatchTitle: "Vous arbitrez ce soir\u00a0?",
		firstMatchBody:
			"Kazoo tire les cartons, chronomètre chaque impro, compte les fautes et tient le score.",
	},
	crash: {
		title: "Une erreur est survenue",
		body: "Relancez Kazoo pour reprendre à votre dernière action enregistrée.",
		restart: "Relancer",
	},
	storage: {
		saveFailed: "Enregistrement impossible, réessayez",
		unavailableTitle: "Impossible d’ouvrir vos données",
		unavailableBody:
			"Rien n’a été modifié. Libérez de l’espace ou redémarrez l’appareil, puis réessayez.",
		problemTitle: "Certaines données sont illisibles",
		unreadableBody:
			"C’est peut-être passager. Si vous démarrez sans ces données, vos prochaines modifications pourront les remplacer.",
		corruptBody:
			"Tout ce qui était lisible est conservé, et une copie de l’original est mise de côté sur cet appareil.",
		startEmpty: "Démarrer sans ces données",
		continue: "Continuer",
		problem: {
			corrupt: "{{collection}}\u00a0: données endommagées",
			newer_format:
				"{{collection}}\u00a0: données d’une version plus récente de Kazoo. Mettez l’application à jour pour les ouvrir\u00a0; toute modification faite d’ici là les remplace.",
			unreadable: "{{collection}}\u00a0: lecture impossible",
		},
		collection: {
			settings: "Réglages",
			categories: "Catégories",
			themes: "Thèmes",
			recentThemeIds: "Tirages récents",
			quickOptions: "Options d’impro rapide",
			quickRun: "Chrono en cours",
			cardBacks: "Dos des cartons",
			sessionsByMonth: "Historique des impros",
			matchesById: "Matchs",
		},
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
