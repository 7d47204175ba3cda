import type { fileImport as english } from "../../en/import-export/import";

export const fileImport: typeof english = {
	import: {
		list: "Votre liste",
		chooseFile: "Choisir un fichier",
		preview: "Aperçu",
		inProgress: "Traitement de votre liste…",
		pastedList: "Liste collée",
		checkColumns: "Vérifiez ce que contient chaque colonne.",
		nothingToAdd: "Rien à ajouter",
		columns: "Colonnes",
		column: "Colonne {{columnNumber}}",
		ignoredColumn: "Ignorée",
		roles: {
			nature: "Nature",
			theme: "Thème",
			players: "Joueurs",
			category: "Catégorie",
			duration: "Durée",
			period: "Période",
			note: "Note",
			rule: "Règle",
			defaultDuration: "Durée par défaut",
			minPlayers: "Joueurs minimum",
			hidden: "Masqué",
			name: "Nom ou prénom",
			lastName: "Nom de famille",
		},
		sheet: "Feuille",
		separator: "Séparateur",
		separators: {
			none: "Un par ligne",
			tab: "Tabulations",
			semicolon: "Points-virgules",
			comma: "Virgules",
			pipe: "Barres verticales",
			punctuation: "Ponctuation",
			label: "Un champ par ligne",
		},
		firstRow: "Première ligne",
		withHeader: "Avec en-tête",
		withoutHeader: "Sans en-tête",
		section: {
			refused_one: "{{count}} ligne refusée",
			refused_other: "{{count}} lignes refusées",
			duplicates_one: "{{count}} doublon",
			duplicates_other: "{{count}} doublons",
			skipped_one: "{{count}} intitulé ignoré",
			skipped_other: "{{count}} intitulés ignorés",
		},
		rowNumber: "Ligne {{rowNumber}}",
		row: "Ligne {{rowNumber}}\u00a0: {{text}}",
		ambiguousNotes_one:
			"Dans «\u00a0{{text}}\u00a0», les mots après le tiret sont lus comme une note. S’ils font partie du thème, importez plutôt le fichier exporté par MonPacing.",
		ambiguousNotes_other:
			"Dans {{count}} lignes, dont «\u00a0{{text}}\u00a0», les mots après le tiret sont lus comme une note. S’ils font partie du thème, importez plutôt le fichier exporté par MonPacing.",
		reason: {
			theme_too_long: "le thème dépasse {{theme}}\u00a0caractères",
			category_too_long: "la catégorie dépasse {{categoryName}}\u00a0caractères",
			rule_too_long: "la règle dépasse {{categoryRule, number}}\u00a0caractères",
			name_too_long: "le nom dépasse {{personName}}\u00a0caractères",
			invalid_duration: "la durée par défaut ne s’écrit pas comme 3\u00a0min",
			invalid_player_count: "le minimum de joueurs n’est pas un nombre jusqu’à {{maxPlayerCount}}",
			unknown_label: "elle n’a pas d’intitulé connu, comme «\u00a0Thème\u00a0:\u00a0»",
			missing_theme: "elle n’a pas de thème",
			unclosed_quote: "un guillemet n’est pas fermé",
			extra_cells: "elle a plus de cellules que le tableau n’a de colonnes",
			above_table: "elle se trouve au-dessus du tableau",
		},
		themes: {
			title: "Importer des thèmes",
			fromText: "Collez une liste",
			textHint:
				"Un thème par ligne, ou des cellules d’un tableur. Les catégories peuvent venir avec leurs règles.",
			example: "Par exemple\u00a0:\nLa clé du voisin\nMarée basse",
			fileHint: "Tableur, CSV, texte ou JSON",
			nothingNew: "Aucun nouveau thème",
			section: {
				addedThemes_one: "{{count}} nouveau thème",
				addedThemes_other: "{{count}} nouveaux thèmes",
				categorisedThemes_one: "{{count}} thème reçoit une catégorie",
				categorisedThemes_other: "{{count}} thèmes reçoivent une catégorie",
				addedCategories_one: "{{count}} nouvelle catégorie",
				addedCategories_other: "{{count}} nouvelles catégories",
				completedCategories_one: "{{count}} catégorie à compléter",
				completedCategories_other: "{{count}} catégories à compléter",
			},
			confirm: {
				addedThemes_one: "Ajouter {{count}} thème",
				addedThemes_other: "Ajouter {{count}} thèmes",
				categorisedThemes_one: "Classer {{count}} thème",
				categorisedThemes_other: "Classer {{count}} thèmes",
				addedCategories_one: "Ajouter {{count}} catégorie",
				addedCategories_other: "Ajouter {{count}} catégories",
				completedCategories_one: "Compléter {{count}} catégorie",
				completedCategories_other: "Compléter {{count}} catégories",
			},
			result: {
				addedThemes_one: "{{count}} thème importé",
				addedThemes_other: "{{count}} thèmes importés",
				categorisedThemes_one: "{{count}} thème classé",
				categorisedThemes_other: "{{count}} thèmes classés",
				addedCategories_one: "{{count}} catégorie importée",
				addedCategories_other: "{{count}} catégories importées",
				completedCategories_one: "{{count}} catégorie complétée",
				completedCategories_other: "{{count}} catégories complétées",
			},
			bankSize_one: "Votre banque compte maintenant {{count, number}}\u00a0thème.",
			bankSize_other: "Votre banque compte maintenant {{count, number}}\u00a0thèmes.",
			notSaved: "Pas encore enregistré",
			notSavedBody:
				"Votre liste est utilisable pour l’instant, mais sera perdue à la fermeture de Kazoo. Libérez de l’espace sur cet appareil, puis réessayez.",
		},
		cards: {
			title: "Ajouter mes cartons",
			fromText: "Collez vos cartons",
			textHint: "Depuis un tableur, une note ou MonPacing. L’ordre des colonnes est libre.",
			example:
				"Par exemple\u00a0:\nMixte, La clé du voisin, 3 min\nComparée, Marée basse, 2 min 30",
			fileHint: "Tableur, texte, MonPacing",
			startEmpty: "Programme vide",
			startEmptyHint: "Écrivez vos cartons un à un",
			nothingNew: "Aucun nouveau carton",
			headline_one: "{{cardCount}} en {{count}}\u00a0période",
			headline_other: "{{cardCount}} en {{count}}\u00a0périodes",
			confirm_one: "Ajouter {{count}} carton",
			confirm_other: "Ajouter {{count}} cartons",
			added_one: "{{count}} carton ajouté",
			added_other: "{{count}} cartons ajoutés",
			limit:
				"Un match compte jusqu’à {{maximum}} cartons. Ne gardez dans votre liste que ceux de ce match.",
			warning: {
				nature:
					"«\u00a0{{text}}\u00a0» n’est pas une nature. Le carton est mixte, et sa note garde ces mots.",
				duration:
					"«\u00a0{{text}}\u00a0» n’est pas une durée. Le carton est à la discrétion de l’arbitre, et sa note garde ces mots.",
				players:
					"«\u00a0{{text}}\u00a0» dépasse {{playersLabel}}\u00a0caractères. Le nombre de joueurs est illimité, et la note garde ces mots.",
				category:
					"«\u00a0{{text}}\u00a0» dépasse {{categoryName}}\u00a0caractères. Le carton est libre, et sa note garde ces mots.",
				period:
					"«\u00a0{{text}}\u00a0» n’est pas une période de 1 à {{maxPeriod}}. Le carton suit le précédent, et sa note garde ces mots.",
				misplacedDuration:
					"«\u00a0{{text}}\u00a0» ressemble à une durée dans une autre colonne. Il manque peut-être une cellule ou un séparateur.",
				note: "La note est coupée à {{note}}\u00a0caractères.",
			},
			otherWarnings_one: "{{count}} autre cellule est signalée dans la liste.",
			otherWarnings_other: "{{count}} autres cellules sont signalées dans la liste.",
			missingDurations:
				"Aucune colonne ne donne la durée\u00a0: chaque carton prend celle de sa catégorie, ou 3\u00a0min.",
			missingNatures_one: "{{count}} carton n’a pas de nature\u00a0: il est mixte.",
			missingNatures_other: "{{count}} cartons n’ont pas de nature\u00a0: ils sont mixtes.",
		},
		roster: {
			title: "Importer une équipe",
			fromText: "Collez les noms",
			textHint: "Un joueur par ligne, ou des cellules d’un tableur.",
			example: "Par exemple\u00a0:\nCamille\nNoor",
			fileHint: "Tableur, texte, MonPacing",
			nothingNew: "Aucun joueur",
			headline_one: "{{count}} joueur",
			headline_other: "{{count}} joueurs",
			confirm_one: "Ajouter {{count}} joueur",
			confirm_other: "Ajouter {{count}} joueurs",
			guessedLastNames:
				"La colonne {{columnNumber}} est lue comme les noms de famille. Si elle contient autre chose, choisissez «\u00a0Ignorée\u00a0».",
			limit:
				"Une équipe compte jusqu’à {{maximum}} joueurs. Ne gardez que cette équipe dans votre liste.",
		},
		undo: "Annuler l’import",
		undone: "L’import a été annulé",
		error: {
			empty: "La liste est vide. Collez-en une, ou choisissez un fichier qui en contient une.",
			too_large:
				"Cette liste dépasse {{megabytes}}\u00a0Mo. Ne gardez que les colonnes à importer, ou découpez-la.",
			too_many_rows:
				"Cette liste dépasse {{rowCount, number}} lignes. Découpez-la, et importez une partie à la fois.",
			too_wide:
				"Une ligne de cette liste dépasse {{columnCount}} colonnes ou {{lineLength, number}}\u00a0caractères. Mettez chaque élément sur sa propre ligne.",
			unreadable:
				"Impossible d’ouvrir le fichier. Téléchargez-le sur cet appareil, puis réessayez.",
			not_utf8:
				"Ce fichier n’est pas en UTF-8\u00a0: ses accents seraient illisibles. Enregistrez-le en .xlsx ou en CSV\u00a0UTF-\u20608, ou collez les cellules.",
			workbook:
				"Ce document n’a pas pu être lu comme un tableur. Enregistrez-le en .xlsx, .ods ou CSV\u00a0UTF-\u20608, sans mot de passe, ou collez les cellules.",
			workbook_too_large:
				"Ce classeur dépasse {{unpackedMegabytes}}\u00a0Mo une fois décompressé. Copiez la feuille dans un nouveau classeur, ou collez les cellules.",
			not_text:
				"Ce fichier n’est ni un tableur ni du texte brut. Copiez son texte et collez-le ici.",
			html_page:
				"Ceci est le code d’une page web. Ouvrez la page, copiez sa liste et collez-la ici.",
			invalid_json:
				"Ce JSON est incomplet ou contient une erreur de syntaxe. Corrigez-le, ou collez un élément par ligne.",
			no_json_list:
				"Ce JSON ne contient aucune liste de textes ou d’objets. Choisissez un autre fichier, ou collez la liste.",
			backup_file:
				"Ceci est une sauvegarde Kazoo. Ouvrez-la depuis les réglages, avec «\u00a0Restaurer une sauvegarde\u00a0».",
			match_file:
				"Ceci est un match Kazoo. Ouvrez-le depuis les matchs, avec «\u00a0Ouvrir un fichier\u00a0».",
		},
	},
};
