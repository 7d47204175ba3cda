import { collapseWhitespace, getSearchKey } from "@/domain/text";

/**
 * "text", then "name", stand for the theme where no column has a "theme" header, and "style" for
 * the category. "name" comes last because it is also the header of a column of people.
 */
const KINDS_BY_PRIORITY = ["theme", "category", "style", "text", "name", "other"] as const;
export type HeaderKind = (typeof KINDS_BY_PRIORITY)[number];

/** Each pattern matches a whole label, so that "Theme park" and "Title fight" stay themes. */
const LABEL_PATTERNS: [HeaderKind, RegExp][] = [
	["theme", /^((nom|texte|titre|intitule) du )?(theme|title|titre|subject|sujet|topic|prompt)s?$/],
	["theme", /^(theme|improv|scene) ?(title|text|name)s?$/],
	["theme", /^(nom|intitule|name)s? (de l|de la|des|d|of the|of) (impro\w*|scenes?)$/],
	["category", /^(category( ?name)?|(nom de la )?categories?)$/],
	["style", /^(style|genre|contrainte)s?$/],
	["text", /^(text|texte|intitule|libelle|suggestion|proposition|idea|idee)s?$/],
	["text", /^(impro|improv|improvisation)s?$/],
	["name", /^(name|nom)s?$/],
	["other", /^(nature|type|duration|duree|time|temps|date|note|comment|commentaire)s?$/],
	["other", /^(id|n|no|number|numero|(n\w* (of |de )?)?(players|joueurs))$/],
	["other", /^(author|auteur|(first|last) name|prenom|timestamp|horodateur)$/],
];

/** A unit or remark in parentheses, and punctuation: "Durée (min)", "Theme:", "N°". */
const DECORATION = /\([^()]*\)|[:.*°'_]/g;
/** As in "Titre / Thème" or "Category or style". */
const SYNONYM_SEPARATOR = / ?\/ ?| or | ou /;
/** As in "Game category", "Catégorie de jeu" or "Thème proposé". */
const QUALIFIERS = [
	/^(improv|game|scene|suggested|your|votre) /,
	/ (de l|de la|de|du|d|of the|of) (impro\w*|scene|jeu|match|game|play)$/,
	/ (impose|propose|suggere)e?s?$/,
];

function getLabelKind(label: string): HeaderKind | null {
	const bareLabel = QUALIFIERS.reduce((text, qualifier) => text.replace(qualifier, ""), label);
	const match = LABEL_PATTERNS.find(
		([_kind, pattern]) => pattern.test(label) || pattern.test(bareLabel),
	);
	return match?.[0] ?? null;
}

/** Returns null unless the whole of `cell` is a known label, or several of them. */
export function getHeaderKind(cell: string): HeaderKind | null {
	const key = collapseWhitespace(getSearchKey(cell).replace(DECORATION, " "));
	const kinds = key.split(SYNONYM_SEPARATOR).map(getLabelKind);
	if (kinds.includes(null)) return null;
	return KINDS_BY_PRIORITY.find((kind) => kinds.includes(kind)) ?? null;
}

/**
 * Returns the kind of a free-form header, such as "Which theme would you like?", from its first
 * known word. Titles have those words too, so `header` must be from the header row.
 */
export function inferHeaderKind(header: string): HeaderKind | null {
	const words = getSearchKey(header).split(/[^a-z]+/);
	const kinds = words.flatMap((word) => getLabelKind(word) ?? []);
	// "Theme ID" and "Durée du thème" describe a theme without holding it.
	return kinds.includes("other") ? "other" : (kinds[0] ?? null);
}
