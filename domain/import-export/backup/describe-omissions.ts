import type { TFunction } from "i18next";
import type { BackupOmissions } from "./backup-format";

/** Returns one sentence per kind of data that a backup lacks, or "" when it is complete. */
export function describeOmissions(omissions: BackupOmissions, t: TFunction): string {
	const { unreadCollections, photoCount } = omissions;
	const collections = unreadCollections.map((name) => t(`storage.collection.${name}`)).join(", ");
	const sentences: string[] = [];
	if (collections !== "") sentences.push(t("backup.omission.unread", { collections }));
	if (photoCount > 0) sentences.push(t("backup.omission.photos", { count: photoCount }));
	return sentences.join(" ");
}
