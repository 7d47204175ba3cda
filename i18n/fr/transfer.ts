import type { transfer as english } from "../en/transfer";

export const transfer: typeof english = {
	export: {
		failed: "Échec de l’export, réessayez",
		inProgress: "Export en cours",
		backupTooLarge:
			"Une sauvegarde est limitée à {{megabytes}}\u00a0Mo. Supprimez des photos des dos de cartons, puis réessayez.",
		themesFileName: "kazoo-themes-{{date}}",
		backupFileName: "kazoo-sauvegarde-{{date}}",
	},
	import: {
		title: "Importer des thèmes",
		fromFile: "Depuis un fichier",
		fileHint:
			"Un fichier CSV, texte ou JSON. Enregistrez d’abord votre feuille de calcul en CSV UTF-8.",
		chooseFile: "Choisir un fichier",
		fromText: "Ou collez une liste",
		textHint: "Un thème par ligne, ou des cellules copiées depuis un tableur.",
		list: "Votre liste",
		preview: "Aperçu",
		inProgress: "Traitement de votre liste…",
		nothingStored: "Rien n’est ajouté sans votre accord",
		toAdd_one: "{{count}} thème à ajouter",
		toAdd_other: "{{count}} thèmes à ajouter",
		nothingNew: "Aucun nouveau thème",
		separator: "Séparateur",
		separators: {
			none: "Un thème par ligne",
			comma: "Virgule",
			semicolon: "Point-virgule",
			tab: "Tabulation",
		},
		themeColumn: "Colonne du thème",
		categoryColumn: "Colonne de la catégorie",
		column: "Colonne {{columnNumber}}",
		section: {
			refused_one: "{{count}} ligne refusée",
			refused_other: "{{count}} lignes refusées",
			categories_one: "{{count}} nouvelle catégorie",
			categories_other: "{{count}} nouvelles catégories",
			themes_one: "{{count}} nouveau thème",
			themes_other: "{{count}} nouveaux thèmes",
			duplicates_one: "{{count}} doublon ignoré",
			duplicates_other: "{{count}} doublons ignorés",
		},
		refusedRow: "Ligne {{rowNumber}}\u00a0: {{reason}}",
		reason: {
			theme_too_long: "le thème dépasse {{theme}} caractères",
			category_too_long: "la catégorie dépasse {{categoryName}} caractères",
			missing_theme: "elle ne contient pas de thème",
			unclosed_quote: "un guillemet n’est pas fermé",
			extra_cells: "elle a plus de cellules que le tableau n’a de colonnes",
			above_table: "elle se trouve au-dessus du tableau",
		},
		confirm: "Importer",
		imported_one: "{{count}} thème importé",
		imported_other: "{{count}} thèmes importés",
		bankSize_one: "Votre banque compte maintenant {{count}} thème.",
		bankSize_other: "Votre banque compte maintenant {{count}} thèmes.",
		undo: "Annuler l’import",
		undone: "L’import a été annulé",
		error: {
			empty: "La liste est vide. Collez des thèmes, ou choisissez un fichier qui en contient.",
			too_large:
				"Cette liste dépasse {{megabytes}}\u00a0Mo. Ne gardez que les colonnes du thème et de la catégorie, ou découpez-la.",
			unreadable:
				"Impossible d’ouvrir le fichier. Téléchargez-le sur cet appareil, puis réessayez.",
			not_utf8:
				"Ce fichier n’est pas en UTF-8\u00a0: ses accents seraient illisibles. Enregistrez-le en CSV UTF-8, ou collez les cellules.",
			workbook:
				"Ce fichier est un classeur ou un document bureautique. Enregistrez-le en CSV UTF-8, ou collez les cellules.",
			not_text:
				"Ce fichier n’est pas du texte brut. Enregistrez-le en CSV UTF-8, ou collez son texte.",
			html_page:
				"Ceci est le code d’une page web. Ouvrez la page, copiez sa liste et collez-la ici.",
			invalid_json:
				"Ce JSON est incomplet ou contient une erreur de syntaxe. Corrigez-le, ou collez un thème par ligne.",
			not_string_array:
				"Ce JSON n’est pas une liste de textes. Utilisez un tableau de chaînes, ou collez un thème par ligne.",
			backup_file:
				"Ceci est une sauvegarde Kazoo. Ouvrez-la depuis les réglages, avec «\u00a0Restaurer une sauvegarde\u00a0».",
		},
	},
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
};
