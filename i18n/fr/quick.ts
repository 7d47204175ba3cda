import type { quick as english } from "../en/quick";

export const quick: typeof english = {
	quick: {
		title: "Impro rapide",
		random: "Au hasard",
		redraw: "Autre thème",
		start: "Démarrer",
		emptyTitle: "Ajoutez d’abord des thèmes",
		emptyBody:
			"Kazoo pioche dans votre banque de thèmes. Commencez par la liste de départ, ou ajoutez les vôtres.",
		emptyCategory: "Aucun thème dans cette catégorie",
		useRandom: "Tirer au hasard",
	},
	timer: {
		title: "Chrono",
		turn: "Comparée · {{turn}}/2",
		pause: "Pause",
		resume: "Reprendre",
		stop: "Arrêter",
		extend: "+30\u00a0s",
		reset: "Réinitialiser",
		mute: "Couper le son",
		unmute: "Activer le son",
		paused: "En pause",
		lastSeconds: "{{seconds}} dernières secondes",
		lastMinutes_one: "Dernière minute",
		lastMinutes_other: "{{count}} dernières minutes",
		lessThan: "Moins de {{duration}}",
		backToTimer: "Retour au chrono",
		soundFailed: "Impossible de lire un son",
		replaceTitle: "Un autre chrono est en cours",
		replaceBody:
			"Un seul chrono peut tourner à la fois, et celui de «\u00a0{{name}}\u00a0» est lancé.",
		replace: "L’arrêter et démarrer",
	},
	summary: {
		title: "Impro enregistrée",
		completed: "Temps écoulé",
		stopped: "Arrêt avant la fin",
		played: "{{duration}} de jeu",
		planned: "Durée prévue\u00a0: {{duration}}",
		again: "Encore",
		secondTeam: "Deuxième équipe",
	},
	audience: {
		open: "Affichage public",
		close: "Quitter l’affichage public",
	},
};
