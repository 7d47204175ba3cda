import type { quickImprov as english } from "../en/quick-improv";

export const quickImprov: typeof english = {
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
	summary: {
		title: "Impro enregistrée",
		completed: "Temps écoulé",
		stopped: "Arrêt avant la fin",
		played: "{{duration}} de jeu",
		planned: "Durée prévue\u00a0: {{duration}}",
		again: "Encore",
		secondTeam: "Deuxième équipe",
	},
};
