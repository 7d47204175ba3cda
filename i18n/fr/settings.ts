import type { settings as english } from "../en/settings";

export const settings: typeof english = {
	settings: {
		title: "Réglages",
		warnings: "Alertes",
		warningsHint: "Un son, une vibration et un changement de couleur quand il reste ce temps-là.",
		addWarning: "Ajouter une alerte",
		warningLimit: "Vous pouvez régler jusqu’à {{maximum}} alertes.",
		sound: "Son",
		playSounds: "Activer les sons",
		playSoundsHint: "Même en mode silencieux, et par-dessus votre musique.",
		backgroundAlerts: "Alertes en arrière-plan",
		backgroundAlertsHint:
			"Le chrono sonne même si l’écran est verrouillé ou si une autre app est ouverte.",
		volume: "Volume",
		testSound: "Tester",
		display: "Affichage",
		keepAwake: "Garder l’écran allumé",
		keepAwakeHint: "Pendant un chrono et tout au long d’un match.",
		appearance: "Apparence",
		appearances: {
			system: "Comme l’appareil",
			light: "Claire",
			dark: "Sombre",
		},
		language: "Langue",
		languages: {
			system: "Comme l’appareil",
			en: "English",
			fr: "Français",
		},
		layout: "Mode tablette",
		layouts: {
			automatic: "Automatique",
			one_column: "Une colonne",
			two_columns: "Deux colonnes",
		},
		layoutHints: {
			automatic: "Suit la largeur de l’écran",
			one_column: "Même sur une grande tablette",
			two_columns: "Sur toute tablette, et sur un téléphone à l’horizontale",
		},
		matchHint: "Règles de la ligue, caucus, durées, dos des cartons et sons.",
		data: "Vos données",
		dataHint: "Un seul fichier contient tout, prêt pour un nouveau téléphone.",
		privacy: "Confidentialité",
		privacyBody:
			"Kazoo fonctionne sans compte et sans connexion, et ne collecte rien. Vos données ne quittent cet appareil que dans les fichiers que vous partagez et dans la sauvegarde de l’appareil.",
	},
	matchSettings: {
		title: "Réglages des matchs",
		caucusLength: "Durée du caucus",
		durations: "Durées par défaut",
		durationsHint:
			"Un nouveau programme pioche parmi ces durées, sauf si la catégorie a la sienne.",
		addDuration: "Ajouter une durée",
		durationLimit: "Gardez au moins une durée.",
		sounds: "Sons du match",
		soundIsOff: "Le son est coupé.",
		listen: "Écouter\u00a0: {{name}}",
	},
};
