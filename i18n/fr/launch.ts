import type { launch as english } from "../en/launch";

export const launch: typeof english = {
	storage: {
		saveFailed: "Enregistrement impossible",
		unavailableTitle: "Données inaccessibles",
		unavailableBody:
			"Rien n’a été modifié. Libérez de l’espace ou redémarrez l’appareil, puis réessayez.",
		unreadTitle: "Des données sont illisibles",
		unreadBody:
			"Elles restent intactes sur cet appareil. Vos ajouts sont enregistrés, et le tout sera réuni plus tard.",
		corruptTitle: "Données endommagées",
		corruptBody: "Cet appareil en garde une copie. Une sauvegarde peut les rétablir.",
		startEmpty: "Démarrer sans ces données",
		continue: "Continuer",
		shareCopy: "Partager les données endommagées",
		copyFileName: "kazoo-donnees-endommagees-{{date}}",
		namedMatch: "Match «\u00a0{{title}}\u00a0»",
		unnamedMatch: "Un match",
		month: "Impros · {{month}}",
		problem: {
			newer_format:
				"Données d’une version plus récente de Kazoo. Mettez l’application à jour pour les ouvrir.",
			unreadable: "Lecture impossible pour le moment.",
		},
		loss: {
			everything: "Données perdues\u00a0: rien n’a pu être récupéré.",
			rows_one: "{{count, number}} élément perdu sur {{rowCount, number}}.",
			rows_other: "{{count, number}} éléments perdus sur {{rowCount, number}}.",
			fields: "Données récupérées, avec quelques détails réinitialisés.",
			score: "Un carton, une faute ou une règle manque. Vérifiez le score.",
		},
		collection: {
			settings: "Réglages",
			categories: "Catégories",
			themes: "Thèmes",
			recentThemeIds: "Tirages récents",
			quickOptions: "Options d’impro rapide",
			quickRun: "Chrono en cours",
			playerGroups: "Groupes",
			cardBacks: "Dos des cartons",
			sessionsByMonth: "Historique des impros",
			matchesById: "Matchs",
		},
	},
	crash: {
		title: "Une erreur est survenue",
		body: "Relancez Kazoo pour reprendre à votre dernière action enregistrée.",
		restart: "Relancer",
	},
};
