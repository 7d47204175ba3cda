import type { backup as english } from "../../en/import-export/backup";

export const backup: typeof english = {
	backup: {
		create: "Sauvegarder",
		restoreTitle: "Restaurer une sauvegarde",
		restore: "Restaurer",
		refusedTitle: "Restauration impossible",
		sourceTitle: "Retrouvez vos données",
		sourceBody:
			"Choisissez un fichier créé avec «\u00a0Sauvegarder\u00a0». Vous verrez son contenu avant toute modification.",
		inProgress: "Traitement de votre sauvegarde…",
		dated: "Sauvegarde du {{date}}",
		previewBody:
			"La restauration applique ses réglages et ajoute ce qui manque sur cet appareil. Rien n’est supprimé.",
		restored: "Sauvegarde restaurée",
		restoredBody: "Ses réglages sont appliqués, et ce qui manquait a été ajouté.",
		inFile: "{{rowCount}} dans la sauvegarde",
		collection: {
			themes: "Thèmes",
			categories: "Catégories",
			matches: "Matchs",
			sessions: "Impros",
			cardBacks: "Photos pour les cartons",
		},
		error: {
			damaged:
				"Cette sauvegarde est endommagée ou incomplète. Refaites-en une sur l’autre appareil. Rien n’a été modifié.",
			foreign: "Ce fichier n’est pas une sauvegarde Kazoo. Rien n’a été modifié.",
			not_utf8:
				"Ce fichier n’est pas du texte UTF-8 valide\u00a0: il est endommagé, ou ce n’est pas une sauvegarde Kazoo. Rien n’a été modifié.",
			newer_format:
				"Cette sauvegarde vient d’une version plus récente de Kazoo. Mettez l’application à jour, puis réessayez.",
			too_large:
				"Ce fichier dépasse {{megabytes}}\u00a0Mo, la limite pour une sauvegarde. Rien n’a été modifié.",
			photos:
				"Impossible d’enregistrer les photos\u00a0: rien n’a été restauré. Libérez de l’espace, puis réessayez.",
		},
	},
	export: {
		failed: "Échec de l’export, réessayez",
		inProgress: "Export en cours",
		backupTooLarge:
			"Une sauvegarde est limitée à {{megabytes}}\u00a0Mo. Supprimez des photos des dos de cartons, puis réessayez.",
		themesFileName: "kazoo-themes-{{date}}",
		backupFileName: "kazoo-sauvegarde-{{date}}",
	},
};
