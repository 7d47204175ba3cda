import type { fileImport as english } from "../../en/import-export/import";

export const fileImport: typeof english = {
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
};
