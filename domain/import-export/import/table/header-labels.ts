import { collapseWhitespace, getSearchKey } from "@/domain/text";

/**
 * Each pattern matches a whole label, so that "Theme park" and "Title fight" stay themes.
 * Of the synonyms in "Type / Category", the one listed first here gives the label.
 */
const LABEL_PATTERNS = {
	theme:
		/^((nom|texte|titre|intitule) du )?(theme|title|titre|subject|sujet|topic|prompt)s?$|^(theme|improv|scene) ?(title|text|name)s?$|^(nom|intitule|name)s? (de l|de la|des|d|of the|of) (impro\w*|scenes?)$/,
	category: /^(category( ?name)?|(nom de la )?categories?|cat)$/,
	style: /^(style|genre|contrainte)s?$/,
	text: /^(text|texte|intitule|libelle|suggestion|proposition|idea|idee|impro|improv|improvisation)s?$/,
	name: /^((full |player )?name|nom( complet| du joueur)?)s?$/,
	firstName: /^((first|given) ?name|prenom)$/,
	lastName: /^((last|family) ?name|surname|nom de famille)$/,
	nature: /^(nature|type)s?$/,
	players:
		/^((n\w* (of |de )?)?(players?|joueu(r|se)s?|participants|performers)|participation|nb)$/,
	minPlayers: /^(min\w* (of |de )?(players|joueurs)|joueurs min\w*)$/,
	duration: /^(duration|duree|time|temps|tps|length)s?( (in |en )?(sec|min)\w*)?$|^minutes$/,
	defaultDuration: /^(default durations?|durees? par defaut)$/,
	period: /^(periode?|half|mi-temps|manche)$/,
	note: /^(note|comment|commentaire|remark|remarque|consigne)s?$/,
	rule: /^(rule|regle)s?$/,
	description: /^(description|definition|explication|explanation)s?$/,
	hidden: /^(hidden|masque)$/,
	other: /^(id|n|no|number|numero|date|author|auteur|timestamp|horodateur|e-?mail|courriel)$/,
};
export type HeaderLabel = keyof typeof LABEL_PATTERNS;

const LABELS = Object.keys(LABEL_PATTERNS) as HeaderLabel[];
/** The labels of a column that can hold the theme or the category itself. */
export const SUBJECT_LABELS: readonly HeaderLabel[] = [
	"theme",
	"category",
	"style",
	"text",
	"name",
];

const MAX_HEADER_LENGTH = 120;
const CAMEL_CASE_BOUNDARY = /([a-z])([A-Z])/g;
/** A unit or remark in parentheses, and punctuation: "Durée (min)", "Theme:", "N°". */
const DECORATION = /\([^()]*\)|[:.*°'_]/g;
const SYNONYM_SEPARATOR = / ?\/ ?| or | ou /;
/** As in "Game category", "Catégorie de jeu" or "Thème proposé". */
const QUALIFIERS =
	/^(improv|game|scene|suggested|your|votre) | (de l|de la|de|du|d|of the|of) (impro\w*|scene|jeu|match|game|play)$| (impose|propose|suggere)e?s?$/g;

function getHeaderKey(header: string): string {
	const words = header.slice(0, MAX_HEADER_LENGTH).replace(CAMEL_CASE_BOUNDARY, "$1 $2");
	return collapseWhitespace(getSearchKey(words).replace(DECORATION, " "));
}

function findLabel(text: string): HeaderLabel | undefined {
	const bareText = text.replace(QUALIFIERS, "");
	return LABELS.find(
		(label) => LABEL_PATTERNS[label].test(text) || LABEL_PATTERNS[label].test(bareText),
	);
}

/** Returns null unless the whole of `cell` is a known label, or several of them. */
export function getHeaderLabel(cell: string): HeaderLabel | null {
	const labels = getHeaderKey(cell).split(SYNONYM_SEPARATOR).map(findLabel);
	if (labels.includes(undefined)) return null;
	return LABELS.find((label) => labels.includes(label)) ?? null;
}

/**
 * Returns the label of a free-form header, such as "Which theme would you like?", from its words.
 * Titles have those words too, so `header` must be from the header row.
 */
export function inferHeaderLabel(header: string): HeaderLabel | null {
	const labels = getHeaderKey(header)
		.split(/[^a-z]+/)
		.flatMap((word) => findLabel(word) ?? []);
	// "Theme ID" and "Durée du thème" describe a theme without holding it.
	return labels.find((label) => !SUBJECT_LABELS.includes(label)) ?? labels[0] ?? null;
}
