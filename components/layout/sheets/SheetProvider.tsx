import { type ReactNode, useEffect, useMemo, useState } from "react";
import { Keyboard } from "react-native";
import { PressGuard } from "@/components/ui/PressGuard";
import {
	type CustomSheetRequest,
	SheetContext,
	type SheetControls,
} from "@/contexts/sheet-context";
import { useAppStore } from "@/contexts/store-context";
import { DialogContent } from "./DialogContent";
import { MenuContent } from "./MenuContent";
import { Sheet } from "./Sheet";

/** Shows one sheet at a time above `children`. */
export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
	const store = useAppStore();
	const [request, setRequest] = useState<CustomSheetRequest | null>(null);
	const isSheetOpen = request !== null;
	const closeSheet = (): void => setRequest(null);

	const controls = useMemo((): SheetControls => {
		function showCustomSheet(nextRequest: CustomSheetRequest): void {
			Keyboard.dismiss();
			setRequest(nextRequest);
		}
		return {
			showCustomSheet,
			showDialog: (dialog) =>
				showCustomSheet({
					...dialog,
					renderContent: (onClose) => <DialogContent dialog={dialog} onClose={onClose} />,
				}),
			showMenu: (menu) =>
				showCustomSheet({
					...menu,
					renderContent: (onClose) => <MenuContent menu={menu} onClose={onClose} />,
				}),
		};
	}, []);

	useEffect(() => {
		const selectSource = request?.selectSource;
		if (!selectSource) return;
		return store.subscribe((state, previousState) => {
			if (selectSource(state) !== selectSource(previousState)) setRequest(null);
		});
	}, [request, store]);

	return (
		<SheetContext value={controls}>
			<PressGuard contentId={isSheetOpen} aria-hidden={isSheetOpen} style={{ flex: 1 }}>
				{children}
			</PressGuard>
			{request && (
				<PressGuard key={request.title} style={{ position: "absolute", inset: 0 }}>
					<Sheet title={request.title} onClose={closeSheet}>
						{request.renderContent(closeSheet)}
					</Sheet>
				</PressGuard>
			)}
		</SheetContext>
	);
}
