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
		preview: {
			title: "Sauvegarde du {{date}}",
			body: "La restauration applique ses réglages et ajoute ce qui manque sur cet appareil. Vos modifications sont conservées, et rien n’est supprimé.",
		},
		restored: {
			title: "Sauvegarde restaurée",
			body: "Ses réglages sont appliqués. Voici ce qui a changé sur cet appareil.",
		},
		unsaved: {
			title: "Enregistrement en attente",
			body: "Les données restaurées seront perdues si Kazoo se ferme maintenant. Libérez de l’espace, puis réessayez.",
		},
		changed_one: "{{count, number}} mise à jour d’après la sauvegarde",
		changed_other: "{{count, number}} mises à jour d’après la sauvegarde",
		kept_one: "{{count, number}} version de cet appareil conservée",
		kept_other: "{{count, number}} versions de cet appareil conservées",
		copied_one: "{{count, number}} diffère, et s’ajoute en copie",
		copied_other: "{{count, number}} diffèrent, et s’ajoutent en copie",
		bankLeftOut:
			"Faute de place, les thèmes et les catégories de cette sauvegarde sont laissés de côté. {{limit}}",
		incomplete: "Cette sauvegarde est incomplète. {{omissions}}",
		omission: {
			title: "Cette sauvegarde sera incomplète",
			body: "{{omissions}} Gardez aussi vos sauvegardes précédentes.",
			confirm: "Sauvegarder quand même",
			unread: "Lecture impossible\u00a0: {{collections}}.",
			photos_one: "Il manque {{count}} photo de dos de carton.",
			photos_other: "Il manque {{count}} photos de dos de cartons.",
		},
		inFile_zero: "Rien dans la sauvegarde",
		inFile_one: "{{count, number}} dans la sauvegarde",
		inFile_other: "{{count, number}} dans la sauvegarde",
		added: "+{{added, number}}",
		unchanged: "Inchangé",
		collection: {
			themes: "Thèmes",
			categories: "Catégories",
			matches: "Matchs",
			sessions: "Impros",
			playerGroups: "Groupes",
			cardBacks: "Photos pour les cartons",
		},
		error: {
			damaged:
				"Cette sauvegarde est endommagée ou incomplète. Refaites-en une sur l’autre appareil. Rien n’a été modifié.",
			foreign:
				"Ce n’est pas une sauvegarde Kazoo. Choisissez un fichier créé avec «\u00a0Sauvegarder\u00a0».",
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
		copyHint: "Vous pouvez aussi copier ce texte.",
		inProgress: "Export en cours",
		backupTooLarge:
			"Une sauvegarde est limitée à {{megabytes}}\u00a0Mo. Supprimez des photos des dos de cartons, puis réessayez.",
		themesFileName: "kazoo-themes-{{date}}",
		backupFileName: "kazoo-sauvegarde-{{date}}",
	},
};
