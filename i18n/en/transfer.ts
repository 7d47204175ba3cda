export const transfer = {
	export: {
		failed: "Export failed, try again",
		inProgress: "Exporting",
		backupTooLarge:
			"A backup holds up to {{megabytes}}\u00a0MB. Delete some card-back photos, then try again.",
		themesFileName: "kazoo-themes-{{date}}",
		backupFileName: "kazoo-backup-{{date}}",
	},
	import: {
		title: "Import themes",
		fromFile: "From a file",
		fileHint: "A CSV, text or JSON file. Save a spreadsheet as CSV UTF-8 first.",
		chooseFile: "Choose a file",
		fromText: "Or paste a list",
		textHint: "One theme per line, or cells copied from a spreadsheet.",
		list: "Your list",
		preview: "Preview",
		inProgress: "Going through your list…",
		nothingStored: "Nothing is added until you confirm",
		toAdd_one: "{{count}} theme to add",
		toAdd_other: "{{count}} themes to add",
		nothingNew: "No new theme",
		separator: "Separator",
		separators: {
			none: "One theme per line",
			comma: "Comma",
			semicolon: "Semicolon",
			tab: "Tab",
		},
		themeColumn: "Theme column",
		categoryColumn: "Category column",
		column: "Column {{columnNumber}}",
		section: {
			refused_one: "{{count}} row refused",
			refused_other: "{{count}} rows refused",
			categories_one: "{{count}} new category",
			categories_other: "{{count}} new categories",
			themes_one: "{{count}} new theme",
			themes_other: "{{count}} new themes",
			duplicates_one: "{{count}} duplicate skipped",
			duplicates_other: "{{count}} duplicates skipped",
		},
		refusedRow: "Row {{rowNumber}}: {{reason}}",
		reason: {
			theme_too_long: "the theme is over {{theme}} characters",
			category_too_long: "the category is over {{categoryName}} characters",
			missing_theme: "it holds no theme",
			unclosed_quote: "a quotation mark is not closed",
			extra_cells: "it has more cells than the table has columns",
			above_table: "it comes before the table",
		},
		confirm: "Import",
		imported_one: "{{count}} theme imported",
		imported_other: "{{count}} themes imported",
		bankSize_one: "Your bank now holds {{count}} theme.",
		bankSize_other: "Your bank now holds {{count}} themes.",
		undo: "Undo",
		undone: "The import was removed",
		error: {
			empty: "The list is empty. Paste some themes, or choose a file that has some.",
			too_large:
				"This list is over {{megabytes}}\u00a0MB. Keep only the theme and category columns, or split it.",
			unreadable: "The file could not be opened. Download it to this device, then try again.",
			not_utf8:
				"This file is not in UTF-8, so its accents would be garbled. Save it as CSV UTF-8, or paste the cells.",
			workbook:
				"This is a workbook or an office document. Save it as CSV UTF-8, or paste the cells.",
			not_text: "This is not a plain text file. Save it as CSV UTF-8, or paste its text.",
			html_page: "This is the code of a web page. Open the page, copy its list and paste it here.",
			invalid_json:
				"This JSON is incomplete or has a syntax error. Correct it, or paste one theme per line.",
			not_string_array:
				"This JSON is not a list of texts. Use an array of strings, or paste one theme per line.",
			backup_file: "This is a Kazoo backup. Open it from Settings, with “Restore a backup”.",
		},
	},
	backup: {
		create: "Back up",
		restoreTitle: "Restore a backup",
		restore: "Restore",
		refusedTitle: "This file can’t be restored",
		sourceTitle: "Bring your data over",
		sourceBody:
			"Choose a file made with “Back up”. You will see what it holds before anything changes.",
		inProgress: "Going through your backup…",
		dated: "Backup from {{date}}",
		previewBody:
			"Restoring applies its settings and adds what this device lacks. Nothing is deleted.",
		restored: "Backup restored",
		restoredBody: "Its settings now apply, and what was missing has been added.",
		inFile: "{{rowCount}} in the backup",
		collection: {
			themes: "Themes",
			categories: "Categories",
			matches: "Matches",
			sessions: "Sessions",
			cardBacks: "Card-back photos",
		},
		error: {
			damaged:
				"This backup is damaged or incomplete. Make a new one on the other device. Nothing was changed.",
			foreign: "This file is not a Kazoo backup. Nothing was changed.",
			not_utf8:
				"This file is not valid UTF-8 text: it is damaged, or it is not a Kazoo backup. Nothing was changed.",
			newer_format: "This backup comes from a newer Kazoo. Update the app, then try again.",
			too_large:
				"This file is over {{megabytes}}\u00a0MB, the limit for a backup. Nothing was changed.",
			photos:
				"The photos could not be saved, so nothing was restored. Free some space, then try again.",
		},
	},
};
