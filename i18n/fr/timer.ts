import type { timer as english } from "../en/timer";

export const timer: typeof english = {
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
	sounds: {
		reveal: "Carton révélé",
		puck: "Tirage au palet",
		caucus: "Fin du caucus",
		warn: "Alerte de temps",
		end: "Fin de l’improvisation",
		point: "Vote",
		foul: "Faute",
		period: "Fin de période ou de match",
	},
};
