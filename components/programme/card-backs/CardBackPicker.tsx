import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { Row } from "@/components/ui/Row";
import { TitledGroup } from "@/components/ui/TitledGroup";
import { useSheets } from "@/contexts/sheet-context";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { useLayout } from "@/hooks/use-layout";
import { BUILT_IN_CARD_BACK_IDS, type CardBack, DEFAULT_CARD_BACK_ID } from "@/models/card-back";
import {
	type CardBackPickResult,
	deleteCardBack,
	pickCardBack,
} from "@/store/programme/card-back-actions";
import { CardBackOption } from "./CardBackOption";

interface CardBackPickerProps {
	cardBackId: string;
	onChange: (cardBackId: string) => void;
}

export function CardBackPicker({ cardBackId, onChange }: CardBackPickerProps): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const { showDialog } = useSheets();
	const { isNarrow } = useLayout();
	const photos = useAppState((state) => state.cardBacks);
	const [pickResult, setPickResult] = useState<CardBackPickResult | { status: "pending" } | null>(
		null,
	);

	const options = [
		...BUILT_IN_CARD_BACK_IDS.map((id) => ({ id, name: t(`cardBacks.names.${id}`) })),
		...photos.map(({ id }, photoIndex) => ({
			id,
			name: t("cardBacks.photo", { photoNumber: photoIndex + 1 }),
		})),
	];
	const selectedId = options.some(({ id }) => id === cardBackId)
		? cardBackId
		: DEFAULT_CARD_BACK_ID;
	const selectedPhoto = photos.find(({ id }) => id === selectedId);

	async function addPhoto(): Promise<void> {
		setPickResult({ status: "pending" });
		const result = await pickCardBack(store);
		setPickResult(result);
		if (result.status === "added") onChange(result.cardBackId);
	}

	function confirmDelete(photo: CardBack): void {
		showDialog({
			title: t("cardBacks.deleteTitle"),
			body: t("cardBacks.deleteBody"),
			actions: [
				{
					label: t("actions.delete"),
					variant: "destructive",
					onPress: () => deleteCardBack(store, photo),
				},
			],
		});
	}

	return (
		<TitledGroup
			title={t("cardBacks.title")}
			action={
				<ActionButton
					variant="text"
					isAtRowEnd
					icon="image-plus"
					label={t(isNarrow ? "cardBacks.addShort" : "cardBacks.add")}
					accessibleName={t("cardBacks.add")}
					isLoading={pickResult?.status === "pending"}
					onPress={addPhoto}
				/>
			}
		>
			{pickResult?.status === "denied" && (
				<Callout
					severity="warning"
					message={t("cardBacks.permissionNeeded")}
					action={
						pickResult.canAskAgain
							? undefined
							: {
									label: t("cardBacks.openSettings"),
									onPress: store.services.photoPicker.openSystemSettings,
								}
					}
				/>
			)}
			<Row
				role="radiogroup"
				aria-label={t("cardBacks.title")}
				isWrapping
				style={{ gap: 0, alignItems: "stretch" }}
			>
				{options.map(({ id, name }) => (
					<CardBackOption
						key={id}
						cardBackId={id}
						name={name}
						isSelected={id === selectedId}
						onPress={() => onChange(id)}
					/>
				))}
			</Row>
			{selectedPhoto && (
				<ActionButton
					icon="delete-outline"
					label={t("cardBacks.delete")}
					onPress={() => confirmDelete(selectedPhoto)}
				/>
			)}
		</TitledGroup>
	);
}
