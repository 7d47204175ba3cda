import type { launch as english } from "../en/launch";

export const launch: typeof english = {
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
	crash: {
		title: "Une erreur est survenue",
		body: "Relancez Kazoo pour reprendre à votre dernière action enregistrée.",
		restart: "Relancer",
	},
};
