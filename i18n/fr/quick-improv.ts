import type { quickImprov as english } from "../en/quick-improv";

export const quickImprov: typeof english = {
	quick: {
		title: "Impro rapide",
		random: "Au hasard",
		auto: "Auto",
		side: { starting: "Première équipe", opposing: "Deuxième équipe" },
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
		notSaved: "Pas encore enregistrée",
		completed: "Temps écoulé",
		stopped: "Arrêt avant la fin",
		stoppedInExtraTime: "Arrêt en temps ajouté",
		played: "{{duration}} de jeu",
		planned: "Durée prévue\u00a0: {{duration}}",
		again: "Encore",
		secondTeam: "Deuxième équipe",
	},
};
