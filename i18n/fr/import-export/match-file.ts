import type { matchFile as english } from "../../en/import-export/match-file";

export const matchFile: typeof english = {
	matchFile: {
		send: "Envoyer ce match",
		sendHint: "Un seul fichier, qui s’ouvre dans Kazoo sur un autre appareil.",
		share: "Partager le fichier",
		fileLabel: "match",
		includeNotes: "Inclure mes notes privées",
		holdsUnplayed_one:
			"Ce fichier contient {{count}} carton non joué. Quiconque le reçoit peut le lire.",
		holdsUnplayed_other:
			"Ce fichier contient {{count}} cartons non joués. Quiconque le reçoit peut les lire.",
		omitsUnplayed_one: "Votre carton non joué n’y figure pas.",
		omitsUnplayed_other: "Vos {{count}} cartons non joués n’y figurent pas.",
		status: { draft: "Brouillon", in_progress: "En cours", finished: "Terminé" },
		contents: {
			title: "Le fichier contient",
			unplayedCards: "Cartons non joués",
			notes: "Notes privées",
			usedCards: "Cartons joués ou écartés",
			fouls: "Fautes",
			players: "Noms des joueurs",
			rules: "Règles de catégories",
		},
		open: "Ouvrir un fichier",
		add: "Ajouter ce match",
		alreadyHere:
			"Ce match est déjà ici. Le remplacer conserve les notes et les cartons non joués absents du fichier.",
		olderFile:
			"Ce match est déjà ici, et a changé depuis la version du fichier. Le remplacer annule ces changements.",
		tooManyCards:
			"Ce match est déjà ici. Impossible de le remplacer\u00a0: avec vos cartons non joués, il en aurait plus de {{maximum}}.",
		fileVersion: "Dans le fichier",
		localVersion: "Sur cet appareil",
		updated: "Modifié le {{date}} à {{time}}",
		keepBoth: "Garder les deux",
		replace: "Remplacer",
		replaced: "Match remplacé",
		addCategories_one: "Ajouter {{count}} catégorie et sa règle",
		addCategories_other: "Ajouter {{count}} catégories et leurs règles",
		categoriesLeftOut: "Les nouvelles catégories du fichier sont laissées de côté. {{limit}}",
		keptRules: "Votre propre règle est conservée pour\u00a0: {{names}}.",
		refusedTitle: "Ouverture impossible",
		chooseAnother: "Choisir un autre fichier",
		error: {
			damaged: "Ce fichier de match est endommagé ou incomplet. Demandez qu’on vous le renvoie.",
			foreign:
				"Ce n’est pas un match Kazoo. Choisissez un fichier .kazoo créé avec «\u00a0Envoyer ce match\u00a0».",
			backup:
				"C’est une sauvegarde. Pour l’ouvrir, allez dans Réglages, puis Restaurer une sauvegarde.",
			newer_format:
				"Ce match vient d’une version plus récente de Kazoo. Mettez l’application à jour, puis réessayez.",
			too_large:
				"Ce fichier dépasse {{megabytes}}\u00a0Mo\u00a0: ce n’est pas un match Kazoo. Une sauvegarde s’ouvre depuis les Réglages.",
			unreadable:
				"Impossible de lire le fichier. Enregistrez-le sur cet appareil, puis choisissez-le ici.",
		},
	},
};
